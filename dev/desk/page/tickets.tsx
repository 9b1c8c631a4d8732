import type { ReactNode } from "react";
import { formatPlate } from "@/domain/plate";
import type { SupportTicket } from "@/types/support";
import { callAsStaff } from "./api";
import { ActionForm, Field, FileLink, PagedList } from "./controls";

function renderTicket({
  id,
  partnerId,
  topic,
  text,
  photoKey,
  disputedPlate: plate,
}: SupportTicket): ReactNode {
  return (
    <article key={id}>
      <h3>{topic}</h3>
      <p>{text}</p>
      {photoKey && <FileLink fileKey={photoKey} />}
      {plate && (
        <ActionForm
          label={`Give ${formatPlate(plate)} to this partner`}
          onSubmit={() =>
            callAsStaff("releasePlate", {
              requestId: crypto.randomUUID(),
              plate,
              reserveForPartnerId: partnerId,
            })
          }
        />
      )}
      <ActionForm
        label="Send answer"
        onSubmit={({ answer = "", status }) =>
          callAsStaff("answerTicket", {
            ticketId: id,
            answer,
            status: status === "closed" ? "closed" : "answered",
          })
        }
      >
        <Field name="answer" label="Reply" />
        <Field name="status" label="Status" options={["answered", "closed"]} />
      </ActionForm>
    </article>
  );
}

export function Tickets(): ReactNode {
  return (
    <PagedList
      name="tickets"
      loadPage={(cursor) => callAsStaff("listOpenTickets", { cursor })}
      renderItem={renderTicket}
    />
  );
}
