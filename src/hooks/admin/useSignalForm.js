import { useState } from "react";
import { z } from "zod";
import { SIGNAL_PALETTE } from "../../constants/signalPalette";
import { omitArchived } from "../../domain/directory";
import { getDefaultTarget } from "../../domain/targets";
import { createNameSchema } from "../../domain/validation";
import { createSignal, deleteSignal, updateSignal } from "../../services/signalService";
import { useDirectory } from "../useSession";
import { useCatalogForm } from "./useCatalogForm";

const DEFAULT_URGENCY = 2;

const signalSchema = z.looseObject({ label: createNameSchema("Enter the signal’s label") });

const getUnusedColor = (signals) => {
  const usedColors = omitArchived(signals).map(({ colour }) => colour);
  return (SIGNAL_PALETTE.find(({ value }) => !usedColors.includes(value)) ?? SIGNAL_PALETTE[0]).value;
};

const getBody = ({ defaultTarget, ...fields }) => {
  if (defaultTarget === undefined) return fields;
  return {
    ...fields,
    defaultTargetKind: defaultTarget?.targetKind ?? null,
    defaultTargetMemberId: defaultTarget?.targetMemberId,
    defaultTargetGroupId: defaultTarget?.targetGroupId,
  };
};

const getErrorField = ({ details: { field } }) =>
  field?.startsWith("defaultTarget") ? "defaultTarget" : field;

export const useSignalForm = (signalId) => {
  const { signals, signalsById } = useDirectory();
  const [defaultColor] = useState(() => getUnusedColor(signals));

  return useCatalogForm({
    item: signalsById[signalId],
    schema: signalSchema,
    getValues: (signal) => ({
      label: signal?.label ?? "",
      colour: signal?.colour ?? defaultColor,
      urgency: signal?.urgency ?? DEFAULT_URGENCY,
      defaultTarget: signal ? getDefaultTarget(signal) : null,
    }),
    getCreateBody: getBody,
    getUpdateBody: getBody,
    getErrorField,
    createItem: createSignal,
    updateItem: updateSignal,
    deleteItem: deleteSignal,
  });
};
