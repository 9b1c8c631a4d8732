import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Plate } from "@/components/ui/plate";
import { Column } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { formatPhone } from "@/domain/identity";
import type { TripAction } from "@/types/bookings";
import type { QueueTask } from "@/types/queue";

export function describeTripFigures(t: TFunction, action: TripAction): string {
  if (action.type === "payment") return t(`paymentMethods.${action.method}`);
  if (action.type === "start") return t("trip.startFigures", { odoStart: action.odoStart });
  const { odoStart, odoEnd, tolls, interstateTax } = action;
  return t("trip.endFigures", { odoStart, odoEnd, tolls, interstateTax });
}

function describeTask(
  t: TFunction,
  task: QueueTask,
): { title: string; detail?: string; plate?: string } {
  switch (task.name) {
    case "upload":
      return { title: t("sync.upload") };
    case "saveVehicle":
      return { title: task.input.details.makeModel, plate: task.input.details.regNumber };
    case "submitDocument":
      return {
        title: t(`documentKinds.${task.input.document.kind}`),
        detail: task.draft.subject.type === "document" ? task.draft.subject.ownerLabel : undefined,
      };
    case "addDriver":
      return { title: task.input.name, detail: formatPhone(task.input.phone) };
    case "recordTripAction":
      return {
        title: t(`trip.steps.${task.input.action.type}`),
        detail: describeTripFigures(t, task.input.action),
        plate: task.booking.vehicle?.regNumber,
      };
  }
}

export function TaskSummary({ task }: { task: QueueTask }): ReactNode {
  const { t } = useTranslation();
  const { title, detail, plate } = describeTask(t, task);
  return (
    <Column gap="xs">
      {plate !== undefined && <Plate plate={plate} />}
      <Text variant="heading">{title}</Text>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </Column>
  );
}
