import { initializeApp } from "firebase-admin/app";
import { parsePhone } from "@/domain/identity";
import { setStaffRole } from "@/functions/accounts/staff-role";
import { createFirebasePorts } from "./functions/firebase-ports";

async function runCommand([projectId, action, ...phoneParts]: string[]): Promise<string> {
  const phone = parsePhone(phoneParts.join(" "));
  if (!projectId || (action !== "grant" && action !== "revoke") || !phone.ok) {
    throw new Error("usage: npm run staff -- <project id> grant|revoke <10-digit mobile number>");
  }
  const { database } = createFirebasePorts(initializeApp({ projectId }));
  const uid = await setStaffRole(database, phone.value, action === "grant", Date.now());
  return `${uid} is ${action === "grant" ? "now" : "no longer"} staff`;
}

runCommand(process.argv.slice(2)).then(
  (message) => process.stdout.write(`${message}\n`),
  (error: Error) => {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  },
);
