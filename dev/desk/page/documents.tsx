import axios from "axios";
import { type ReactNode, useState } from "react";
import { parsePhone } from "@/domain/identity";
import { formatPlate } from "@/domain/plate";
import type { DecisionInput, ReviewItem } from "@/types/contracts/staff";
import { type DocumentVersion, REJECT_CODES, type RejectCode } from "@/types/documents";
import { callAsStaff } from "./api";
import { ActionForm, Field, type Fields, FileLink, PagedList } from "./controls";

const TYPED_FIELDS = [
  "status",
  "number",
  "validityBasis",
  "permitKind",
  "validFrom",
  "expiryDate",
  "authorisationExpiryDate",
  "rejectReason",
] as const;

function decideDocument(documentId: string, decision: DecisionInput): Promise<unknown> {
  return callAsStaff("decideDocument", { documentId, decision });
}

function RefusalForm({
  documentId,
  outcome,
}: {
  documentId: string;
  outcome: "rejected" | "revoked";
}): ReactNode {
  function refuseDocument({ code, reason = "", page }: Fields): Promise<unknown> {
    return decideDocument(documentId, {
      outcome,
      code: code as RejectCode,
      reason,
      pageIndex: page ? Number(page) - 1 : undefined,
    });
  }
  return (
    <ActionForm label={outcome === "rejected" ? "Reject" : "Revoke"} onSubmit={refuseDocument}>
      <Field name="code" label="Code" options={REJECT_CODES} />
      <Field name="reason" label="Reason" />
      <Field name="page" label="Page number" />
    </ActionForm>
  );
}

function DecisionForms({
  document: { id, status, expiryDate },
}: {
  document: DocumentVersion;
}): ReactNode {
  if (status === "under_review") {
    return (
      <>
        <ActionForm
          label="Approve"
          onSubmit={(corrections) => decideDocument(id, { outcome: "approved", ...corrections })}
        >
          <Field name="number" label="Corrected number" />
          <Field name="expiryDate" label="Corrected last day" />
        </ActionForm>
        <RefusalForm documentId={id} outcome="rejected" />
      </>
    );
  }
  if (status !== "approved") return null;
  return (
    <>
      <RefusalForm documentId={id} outcome="revoked" />
      {expiryDate && (
        <ActionForm
          label="Backdate"
          onSubmit={({ daysLeft }) =>
            axios.post("/api/backdate", { documentId: id, daysLeft: Number(daysLeft) })
          }
        >
          <Field name="daysLeft" label="Days left" options={["-1", "0", "7", "30"]} />
        </ActionForm>
      )}
    </>
  );
}

function renderReviewItem({ document, partnerName, driverName }: ReviewItem): ReactNode {
  const title = `${document.kind} of ${driverName ?? formatPlate(document.regNumber ?? "")}`;
  const details = [
    ...TYPED_FIELDS.map((field) => [field, document[field]]),
    ...Object.entries(document.vehicleDetails ?? {}),
  ];
  return (
    <article key={document.id} aria-label={title}>
      <h3>
        {title}, {partnerName} {document.isUrgent && <mark>urgent</mark>}
      </h3>
      <div className="row">
        {document.pageKeys.map((fileKey) => (
          <FileLink key={fileKey} fileKey={fileKey} />
        ))}
        <div>
          {details
            .filter(([, value]) => value)
            .map(([field, value]) => (
              <p key={field}>
                {field}: <b>{value}</b>
              </p>
            ))}
        </div>
      </div>
      <DecisionForms document={document} />
    </article>
  );
}

export function ReviewQueue(): ReactNode {
  return (
    <PagedList
      name="queue"
      loadPage={(cursor) => callAsStaff("listReviewQueue", { cursor })}
      renderItem={renderReviewItem}
    />
  );
}

export function DocumentSearch(): ReactNode {
  const [search, setSearch] = useState("");
  const input = parsePhone(search).ok ? { phone: search } : { plate: search };
  return (
    <>
      <ActionForm label="Find" onSubmit={(fields) => setSearch(fields.search ?? "")}>
        <Field name="search" label="Plate or mobile number" />
      </ActionForm>
      {search && (
        <PagedList
          name={`search/${search}`}
          loadPage={() => callAsStaff("findDocuments", input)}
          renderItem={renderReviewItem}
        />
      )}
    </>
  );
}
