import type { ReactNode } from "react";
import { useVehicleEditor } from "@/hooks/use-vehicle-editor";
import type { Draft } from "@/types/drafts";
import { DetailsStep } from "./details-step";
import { DocumentStep } from "./document-step";
import { PhotosStep } from "./photos-step";
import { ReviewStep } from "./review-step";

export function VehicleWizard({
  initialDraft,
  isPlateLocked = false,
}: {
  initialDraft: Draft;
  isPlateLocked?: boolean;
}): ReactNode {
  const editor = useVehicleEditor(() => initialDraft);
  switch (editor.step) {
    case "details":
      return <DetailsStep editor={editor} isPlateLocked={isPlateLocked} />;
    case "photos":
      return <PhotosStep editor={editor} />;
    case "review":
      return <ReviewStep editor={editor} />;
    default:
      return <DocumentStep key={editor.step} editor={editor} kind={editor.step} />;
  }
}
