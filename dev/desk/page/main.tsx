import axios from "axios";
import { Activity, type ReactNode, useState } from "react";
import { createRoot } from "react-dom/client";
import useSWR from "swr";
import type { SentSms } from "../../adapters/sms-service";
import { Customer, FlaggedTrips } from "./bookings";
import { POLL_OPTIONS } from "./controls";
import { DocumentSearch, ReviewQueue } from "./documents";
import { MarketRanges } from "./market-ranges";
import { Tickets } from "./tickets";

const SECTIONS = {
  "Review queue": ReviewQueue,
  "Find papers": DocumentSearch,
  Customer,
  Tickets,
  "Flagged trips": FlaggedTrips,
  "Market ranges": MarketRanges,
};

function SmsOutbox(): ReactNode {
  const { data } = useSWR(
    "/api/sms",
    async (url) => (await axios.get<SentSms[]>(url)).data,
    POLL_OPTIONS,
  );
  return (
    <aside>
      <h2>SMS outbox</h2>
      {data?.map(({ phone, text, at }, index) => (
        <article key={index}>
          <b>{phone}</b> {new Date(at).toLocaleTimeString()}
          <p>{text}</p>
        </article>
      ))}
    </aside>
  );
}

function Desk(): ReactNode {
  const [openSection, setOpenSection] = useState("Review queue");
  return (
    <>
      <main>
        <h1>Peela Partner desk</h1>
        <nav>
          {Object.keys(SECTIONS).map((name) => (
            <button
              key={name}
              aria-pressed={name === openSection}
              onClick={() => setOpenSection(name)}
            >
              {name}
            </button>
          ))}
        </nav>
        {Object.entries(SECTIONS).map(([name, Section]) => (
          <Activity key={name} mode={name === openSection ? "visible" : "hidden"}>
            <Section />
          </Activity>
        ))}
      </main>
      <SmsOutbox />
    </>
  );
}

createRoot(document.getElementById("desk") as HTMLElement).render(<Desk />);
