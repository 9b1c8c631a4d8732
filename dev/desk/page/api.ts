import axios from "axios";
import { createMediaStore } from "@/release/adapters/media-store";
import type { CallFunction } from "@/types/contracts";
import { browserFileSystem } from "../../adapters/file-system";
import { FUNCTIONS_URL } from "../../emulator/addresses";

export const callAsStaff: CallFunction = async (name, input) => {
  const { data: token } = await axios.get<string>("/api/token");
  const { data } = await axios.post(
    `${FUNCTIONS_URL}/${name}`,
    { data: input },
    {
      headers: { Authorization: `Bearer ${token}` },
      validateStatus: null,
    },
  );
  if (data.error) throw new Error(data.error.message);
  return data.result;
};

export const media = createMediaStore(callAsStaff, browserFileSystem.openStore("desk"));
