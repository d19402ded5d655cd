import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";
import { DeleteAccountDialog } from "@/components/settings/delete-account-dialog";
import { PreferencesCard } from "@/components/settings/preferences-card";
import { PrivacySummary } from "@/components/settings/privacy-summary";
import { Card } from "@/components/ui/card";
import { GroupHeading } from "@/components/ui/group-heading";
import { TrashIcon } from "@/components/ui/icons";
import { LinkRow } from "@/components/ui/link-row";
import { Screen, useScrollPadding } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { navigateBack } from "@/hooks/navigation";
import { useRecordCounts } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";

export default function SettingsRoute(): ReactElement {
  const { appVersion } = useServices();
  const { data: counts } = useRecordCounts();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen title="Settings" onBack={navigateBack}>
      <ScrollView contentContainerStyle={useScrollPadding()}>
        <PrivacySummary counts={counts} />
        <GroupHeading title="Preferences" />
        <PreferencesCard />
        <GroupHeading title="Your data" />
        <Card>
          <LinkRow
            icon={TrashIcon}
            title="Delete Account"
            subtitle="Erase all lists, spending and settings"
            isDestructive
            onPress={() => setIsDialogOpen(true)}
          />
        </Card>
        <Text
          variant="caption"
          tone="muted"
          className="pt-6 text-center"
        >{`Steelcart ${appVersion}`}</Text>
      </ScrollView>
      {isDialogOpen && (
        <DeleteAccountDialog
          method="deleteAccountData"
          counts={counts}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
