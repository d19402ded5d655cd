import { useState } from "react";
import { Keyboard } from "react-native";
import type { Item, ItemDraft } from "@/lib/domain/entities";
import type { InputErrorCode } from "@/lib/domain/parse-result";
import { LINE_BREAK, parseItemLines, splitItemLines } from "@/lib/domain/quick-add/item-lines";
import { useQuickAddStore } from "./ui-stores";
import { useAddItems } from "./use-items";
import { useMoneyFormat } from "./use-settings";
import type { Write } from "./use-write";

export type ReviewedPaste = { drafts: ItemDraft[]; rejectedLines: string[] };

export type QuickAdd = {
  text: string;
  /** Null unless `text` is one valid line. */
  draft: ItemDraft | null;
  error: InputErrorCode | null;
  /** The text in the review sheet, or null while it is closed. */
  pastedText: string | null;
  changeText: (text: string) => void;
  submitText: () => void;
  addDraft: (draft: ItemDraft) => void;
  addPaste: Write<ReviewedPaste, Item[]>;
  closePasteReview: () => void;
};

function countLines(text: string): number {
  return text.trim().split(LINE_BREAK).length;
}

/** State of the quick-add field. `onAdded` receives the stored items of each successful add. */
export function useQuickAdd(listId: string, onAdded: (items: Item[]) => void): QuickAdd {
  const { decimalSeparator } = useMoneyFormat();
  const addItems = useAddItems(listId);
  const text = useQuickAddStore((textByListId) => textByListId[listId] ?? "");
  const setText = (newText: string): void => useQuickAddStore.setState({ [listId]: newText });
  const [pastedText, setPastedText] = useState<string | null>(null);
  const [pasteError, setPasteError] = useState<InputErrorCode | null>(null);
  const [result] = countLines(text) === 1 ? parseItemLines(text, decimalSeparator) : [];

  async function addDraft(draft: ItemDraft): Promise<void> {
    // The field is cleared at once so that typing can continue, and restored if the write fails.
    setText("");
    setPasteError(null);
    const added = await addItems([draft]);
    if (added.ok) onAdded(added.value);
    else setText(`${text}\n${useQuickAddStore.getState()[listId] ?? ""}`.trim());
  }

  function reviewLines(lines: string): void {
    Keyboard.dismiss();
    setPastedText(lines);
  }

  function submitText(): void {
    if (countLines(text) > 1) reviewLines(text);
    else if (result?.ok) addDraft(result.value);
  }

  function changeText(newText: string): void {
    const lines = splitItemLines(newText);
    setPasteError(lines.ok ? null : lines.error);
    if (!lines.ok) return;
    // Some keyboards insert a line break in a multiline field instead of submitting.
    const isEnterKey =
      newText.length === text.length + 1 &&
      newText.replaceAll("\n", "") === text.replaceAll("\n", "");
    if (isEnterKey) submitText();
    else if (countLines(newText) > countLines(text)) reviewLines(newText);
    else setText(newText.replace(/^[\r\n]+|[\r\n]+$/g, ""));
  }

  const addPaste: QuickAdd["addPaste"] = async ({ drafts, rejectedLines }) => {
    const added = await addItems(drafts);
    if (added.ok) {
      setText(rejectedLines.join("\n"));
      onAdded(added.value);
    }
    return added;
  };

  return {
    text,
    draft: result?.ok ? result.value : null,
    error: pasteError ?? (result?.ok === false ? result.error : null),
    pastedText,
    changeText,
    submitText,
    addDraft,
    addPaste,
    closePasteReview: () => setPastedText(null),
  };
}
