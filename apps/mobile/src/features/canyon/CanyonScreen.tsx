import type { Canyon } from "@canyon-topo/core";
import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WriteReportButton } from "@/features/conditions/WriteReportButton";
import { DownloadButton } from "@/features/library/DownloadButton";
import { NavigateButton } from "@/features/navigate/NavigateButton";
import { FavouriteButton } from "@/features/search/favourites";
import { PrintButton } from "@/features/topo/PrintButton";
import { useWords } from "@/i18n/words";
import { deferred } from "@/ui/deferred";
import { Screen } from "@/ui/Screen";
import { TopTabs } from "@/ui/TopTabs";
import { CanyonMenu } from "./CanyonMenu";
import { CopyNotice } from "./CopyNotice";
import { NoCanyon } from "./NoCanyon";
import { OverviewTab } from "./OverviewTab";
import { useCanyon } from "./useCanyon";

const TABS = {
  overview: OverviewTab,
  description: deferred(async () => (await import("./DescriptionTab")).DescriptionTab),
  topo: deferred(async () => (await import("@/features/conditions/TopoWithReports")).TopoWithReports),
  map: deferred(async () => (await import("@/features/map/MapTab")).MapTab),
  conditions: deferred(async () => (await import("@/features/conditions/ConditionsTab")).ConditionsTab),
} satisfies Record<string, ComponentType<{ canyon: Canyon }>>;

type Tab = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as Tab[];

export function CanyonScreen(): ReactElement {
  const { t } = useWords();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const view = useCanyon(params.id.toLowerCase());
  const { canyon } = view;
  if (!canyon) return <NoCanyon view={view} />;

  const tab = TAB_NAMES.find((name) => name === params.tab) ?? "overview";
  const Content = TABS[tab];
  const isListed = canyon.status === "published" && !view.withdrawn;
  return (
    <Screen
      title={canyon.name}
      subtitle={canyon.region}
      actions={
        <>
          {/* Never a third button: the name would wrap, and the tabs move under the finger. */}
          {tab === "topo" ? (
            <PrintButton canyon={canyon} view={view} />
          ) : (
            <FavouriteButton canyonId={canyon.id} />
          )}
          <CanyonMenu canyon={canyon} />
        </>
      }
      footer={
        tab === "conditions"
          ? isListed && <WriteReportButton canyonId={canyon.id} />
          : tab === "overview" && (
              <>
                {isListed && (
                  <DownloadButton canyon={canyon} latestVersion={view.latestVersion} style={styles.action} />
                )}
                <NavigateButton canyonId={canyon.id} style={styles.action} />
              </>
            )
      }
    >
      <TopTabs
        tabs={TAB_NAMES}
        current={tab}
        name={(name) => t(`detail.tabs.${name}`)}
        onChange={(name) => router.setParams({ tab: name })}
      />
      {/* Conditions gives the age of its own copy, with its own Retry. */}
      <CopyNotice canyon={canyon} view={tab === "conditions" ? { ...view, error: null } : view} />
      <Content canyon={canyon} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: 110 } });
