import { build } from "esbuild";
import express from "express";
import { once } from "node:events";
import type { Server } from "node:http";
import path from "node:path";
import { SENT_SMS_COLLECTION } from "../adapters/sms-service";
import { HOST, PORTS } from "../emulator/addresses";
import { backdateDocument } from "../emulator/backdate";
import { createTokens } from "../emulator/id-token";
import type { LocalServer } from "../emulator/local-server";

const PAGE_DIRECTORY = path.join(__dirname, "page");

/** Serves the desk, which stands in for the operator's systems by calling the staff functions. */
export async function startDesk(server: LocalServer): Promise<Server> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE_DIRECTORY, "main.tsx")],
    bundle: true,
    write: false,
    jsx: "automatic",
  });
  const staff = await server.getStaff();
  const app = express().use(express.json());

  app.get("/", (_, response) => response.sendFile("index.html", { root: PAGE_DIRECTORY }));
  app.get("/main.js", (_, response) => response.type("js").send(outputFiles[0]?.text));
  app.get("/api/token", async (_, response) =>
    response.type("text").send((await createTokens(server.ports.auth, staff.id)).idToken),
  );
  app.get("/api/sms", async (_, response) => {
    const { docs } = await server.ports.firestore
      .collection(SENT_SMS_COLLECTION)
      .orderBy("at", "desc")
      .limit(20)
      .get();
    response.json(docs.map((snapshot) => snapshot.data()));
  });
  app.post("/api/backdate", async ({ body }, response) => {
    await backdateDocument(server.createContext(), body.documentId, server.getDay(body.daysLeft));
    await server.runJob("expireDocuments");
    response.json({});
  });

  const listener = app.listen(PORTS.desk, HOST);
  await once(listener, "listening");
  return listener;
}
