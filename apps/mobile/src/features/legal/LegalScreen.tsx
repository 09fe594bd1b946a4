import { operatorSchema } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { describeFailure } from "@/api/failure";
import { request } from "@/api/request";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Card, Page } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

const TERMS = ["risk", "licence", "conduct", "moderation"] as const;
const PRIVACY = ["reading", "position", "account", "public", "device", "rights"] as const;

export function TermsScreen(): ReactElement {
  const { t } = useWords();
  const sections = TERMS.map(
    (name) => [t(`legal.terms.${name}.title`), t(`legal.terms.${name}.body`)] as const,
  );
  return <LegalPage title={t("legal.terms.title")} sections={sections} />;
}

export function PrivacyScreen(): ReactElement {
  const { t } = useWords();
  const sections = PRIVACY.map(
    (name) => [t(`legal.privacy.${name}.title`), t(`legal.privacy.${name}.body`)] as const,
  );
  return <LegalPage title={t("legal.privacy.title")} sections={sections} />;
}

function LegalPage({
  title,
  sections,
}: {
  title: string;
  sections: (readonly [string, string])[];
}): ReactElement {
  return (
    <Screen title={title}>
      <Page>
        {sections.map(([heading, body]) => (
          <Card key={heading} title={heading}>
            <Text variant="bodyLarge" selectable>
              {body}
            </Text>
          </Card>
        ))}
        <OperatorCard />
      </Page>
    </Screen>
  );
}

function OperatorCard(): ReactElement {
  const { t } = useWords();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["operator"],
    queryFn: () => request("/operator", operatorSchema),
    meta: { isPublic: true },
  });
  const unknown = error ? describeFailure(error) : t("common.loading");
  return (
    <Card title={t("legal.operator.title")}>
      <Text variant="bodyLarge" selectable>
        {data ? (data.contact ?? t("legal.operator.none")) : unknown}
      </Text>
      {!data && error && <Button label={t("common.retry")} busy={isFetching} onPress={refetch} />}
    </Card>
  );
}
