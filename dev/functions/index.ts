import { createFunctions } from "@/functions/create-functions";
import { createEmulatorPorts } from "../emulator/server-ports";

module.exports = createFunctions(createEmulatorPorts());
