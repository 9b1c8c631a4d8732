import express from "express";
import { startDesk } from "@/dev/desk/server";
import { HOST, PORTS } from "@/dev/emulator/addresses";
import { LocalServer } from "@/dev/emulator/local-server";
import { createEmulatorPorts } from "@/dev/emulator/server-ports";
import { setSampleRanges } from "@/dev/seed/bookings";

/** Serves the web export of the dev entry point, and the desk. */
async function startServers() {
  const server = new LocalServer(createEmulatorPorts());
  await setSampleRanges(server);
  await startDesk(server);
  express()
    .use(express.static("dev/dist"))
    .use((_, response) => response.sendFile("index.html", { root: "dev/dist" }))
    .listen(PORTS.app, HOST);
}

void startServers();
