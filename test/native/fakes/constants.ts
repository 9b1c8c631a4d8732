// Stands in for expo-constants, with what app.config.ts makes of the example settings.
import createConfig from "@/app.config";
import { EXAMPLE_SETTINGS } from "../../release/example-settings";

Object.assign(process.env, EXAMPLE_SETTINGS);

export const ExecutionEnvironment = { Bare: "bare" };

export default { expoConfig: createConfig(), executionEnvironment: ExecutionEnvironment.Bare };
