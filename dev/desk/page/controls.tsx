import { type PropsWithChildren, type ReactNode, useState } from "react";
import useSWR, { mutate } from "swr";
import { isPdfKey } from "@/domain/files";
import type { Page } from "@/types/contracts/staff";
import { media } from "./api";

export const POLL_OPTIONS = { refreshInterval: 2000, dedupingInterval: 500 };

/** Fields that were left blank are absent. */
export type Fields = Record<string, string | undefined>;

export function ActionForm({
  label,
  onSubmit,
  children,
}: PropsWithChildren<{ label: string; onSubmit(fields: Fields): unknown }>): ReactNode {
  const [outcome, setOutcome] = useState<ReactNode>(null);

  async function submitForm(form: HTMLFormElement): Promise<void> {
    const entries = [...new FormData(form)].filter(([, value]) => value !== "");
    setOutcome(null);
    try {
      await onSubmit(Object.fromEntries(entries) as Fields);
      setOutcome(<span role="status">Done</span>);
      await mutate(() => true);
    } catch (error) {
      setOutcome(<span role="alert">{String(error)}</span>);
    }
  }

  return (
    <form
      aria-label={label}
      onSubmit={(event) => {
        event.preventDefault();
        void submitForm(event.currentTarget);
      }}
    >
      {children}
      <button>{label}</button>
      {outcome}
    </form>
  );
}

interface FieldProps {
  name: string;
  label: string;
  defaultValue?: string | number;
  options?: readonly string[];
}

export function Field({ label, options, ...props }: FieldProps): ReactNode {
  return (
    <label>
      {label}
      {options ? (
        <select {...props}>
          {options.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      ) : (
        <input {...props} size={16} />
      )}
    </label>
  );
}

export function FileLink({ fileKey }: { fileKey: string }): ReactNode {
  const { data: uri, error } = useSWR(fileKey, media.get);
  if (!uri) return <span>{error ? String(error) : "Loading..."}</span>;
  return (
    <a href={uri} target="_blank" rel="noreferrer">
      {isPdfKey(fileKey) ? "Open PDF" : <img src={uri} alt="Uploaded file" />}
    </a>
  );
}

interface PagedListProps<Item> {
  name: string;
  loadPage(cursor?: string): Promise<Partial<Page<Item>>>;
  renderItem(item: Item): ReactNode;
}

export function PagedList<Item>({ name, loadPage, renderItem }: PagedListProps<Item>): ReactNode {
  const [cursor, setCursor] = useState<string>();
  const { data, error } = useSWR([name, cursor], () => loadPage(cursor), POLL_OPTIONS);
  if (error) return <p role="alert">{String(error)}</p>;
  if (!data) return <p>Loading...</p>;
  const { items = [], nextCursor } = data;
  return (
    <>
      {items.length === 0 ? <p>Nothing here.</p> : items.map(renderItem)}
      {cursor && <button onClick={() => setCursor(undefined)}>First page</button>}
      {nextCursor && <button onClick={() => setCursor(nextCursor)}>Next page</button>}
    </>
  );
}
