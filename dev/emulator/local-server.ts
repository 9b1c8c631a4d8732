import { findOrCreateAccount } from "@/functions/accounts/phone-numbers";
import { setStaffRole } from "@/functions/accounts/staff-role";
import { CALLABLES } from "@/functions/callables";
import type { Context } from "@/functions/core/context";
import { JOBS } from "@/functions/jobs";
import { addDays, dayInIndia } from "@/domain/calendar";
import type { Day, EpochMs } from "@/types/common";
import type { CallFunction } from "@/types/contracts";
import type { EmulatorPorts } from "./server-ports";

export const STAFF_PHONE = "9000000009";

export interface Caller {
  id: string;
  phone: string;
  call: CallFunction;
}

/** Runs the functions' and jobs' own code in this process, on a clock that the user of it can set. */
export class LocalServer {
  readonly ports: EmulatorPorts;
  /** Null follows the real clock. */
  fixedNow: EpochMs | null = null;
  private staff: Promise<Caller> | null = null;

  constructor(ports: EmulatorPorts) {
    this.ports = ports;
  }

  getNow(): EpochMs {
    return this.fixedNow ?? Date.now();
  }

  getDay(daysFromToday: number): Day {
    return addDays(dayInIndia(this.getNow()), daysFromToday);
  }

  createContext(): Context {
    return { ...this.ports, now: this.getNow() };
  }

  /** A null `uid` calls signed out. */
  createClient(uid: string | null, clientAddress = "local"): CallFunction {
    return async (name, data) => {
      const output = await CALLABLES[name](this.createContext(), { data, uid, clientAddress });
      return { ...output, serverTime: this.getNow() };
    };
  }

  async signIn(phone: string): Promise<Caller> {
    const { id } = await this.ports.database.runTransaction((transaction) =>
      findOrCreateAccount(transaction, phone, this.getNow()),
    );
    return { id, phone, call: this.createClient(id) };
  }

  getStaff(): Promise<Caller> {
    this.staff ??= setStaffRole(this.ports.database, STAFF_PHONE, true, this.getNow()).then(() =>
      this.signIn(STAFF_PHONE),
    );
    return this.staff;
  }

  runJob(name: keyof typeof JOBS): Promise<void> {
    return JOBS[name].run(this.createContext());
  }

  async runAllJobs(): Promise<void> {
    for (const job of Object.values(JOBS)) await job.run(this.createContext());
  }
}
