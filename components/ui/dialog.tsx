import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardSpacer } from "./keyboard-spacer";
import { ModalLayer } from "./modal-layer";
import { Text } from "./text";

type DialogProps = {
  title: string;
  message?: string;
  icon?: ReactNode;
  onClose: () => void;
  /** Fields and buttons. They stay in view above the keyboard while the message scrolls. */
  children: ReactNode;
};

export function Dialog({ title, message, icon, onClose, children }: DialogProps): ReactElement {
  return (
    <ModalLayer label={title} position="center" onClose={onClose}>
      <View className="w-full max-w-[440px] shrink self-center px-5 pb-3">
        <View className="shrink gap-3 rounded-3xl border border-border bg-card p-5">
          <ScrollView
            className="shrink grow-0"
            contentContainerClassName="gap-2.5 pb-1"
            alwaysBounceVertical={false}
          >
            {icon}
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
          </ScrollView>
          {children}
        </View>
      </View>
      <KeyboardSpacer />
    </ModalLayer>
  );
}
