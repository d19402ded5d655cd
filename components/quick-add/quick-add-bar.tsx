import { router } from "expo-router";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";
import { BottomBar } from "@/components/ui/bottom-bar";
import { PlusIcon } from "@/components/ui/icons";
import { KeyboardSpacer } from "@/components/ui/keyboard-spacer";
import { RoundButton } from "@/components/ui/round-button";
import { TextField, type TextFieldRef } from "@/components/ui/text-field";
import { useFocusWithin } from "@/hooks/use-focus-within";
import { useQuickAdd } from "@/hooks/use-quick-add";
import type { Item, ItemDraft } from "@/lib/domain/entities";
import { DraftPreview } from "./draft-preview";
import { FrequentItems } from "./frequent-items";
import { PasteReviewSheet } from "./paste-review-sheet";
import { SuggestionList } from "./suggestion-list";

type QuickAddBarProps = { listId: string; onAdded: (items: Item[]) => void };

export function QuickAddBar({ listId, onAdded }: QuickAddBarProps): ReactElement {
  const inputRef = useRef<TextFieldRef>(null);
  const { hasFocus, focusHandlers } = useFocusWithin();
  const {
    text,
    draft,
    error,
    pastedText,
    changeText,
    submitText,
    addDraft,
    addPaste,
    closePasteReview,
  } = useQuickAdd(listId, onAdded);
  const isEmpty = text.trim() === "";

  function addAndRefocus(pickedDraft: ItemDraft): void {
    addDraft(pickedDraft);
    inputRef.current?.focus();
  }

  return (
    <BottomBar spacer={<KeyboardSpacer />}>
      <View className="shrink overflow-hidden" {...focusHandlers}>
        {hasFocus && isEmpty && <FrequentItems listId={listId} onAdd={addAndRefocus} />}
        {hasFocus && draft && <SuggestionList typed={{ text, draft }} onAdd={addAndRefocus} />}
        <DraftPreview text={text} draft={draft} error={error} onAdd={addAndRefocus} />
      </View>
      <View className="flex-row items-center gap-3 px-5 py-3">
        <View className="flex-1">
          {/* A single-line input would flatten pasted line breaks. */}
          <TextField
            ref={inputRef}
            label="Add an item"
            isLabelHidden
            placeholder="Add an item"
            multiline
            submitBehavior="submit"
            returnKeyType="done"
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            {...focusHandlers}
          />
        </View>
        <RoundButton
          label={isEmpty ? "New item with details" : "Add item"}
          icon={PlusIcon}
          variant="primary"
          onPress={isEmpty ? () => router.navigate(`/lists/${listId}/new-item`) : submitText}
        />
      </View>
      {pastedText !== null && (
        <PasteReviewSheet text={pastedText} onAdd={addPaste} onClose={closePasteReview} />
      )}
    </BottomBar>
  );
}
