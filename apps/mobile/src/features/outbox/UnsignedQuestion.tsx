import { usePathname } from "expo-router";
import { type ReactElement, useState } from "react";
import { useUser } from "@/api/session";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Muted } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { outbox, signReports } from "./outbox";
import { useSigningIn } from "./signInToSend";

/** Someone who signs in for another purpose is asked first: on a shared device the reports may not be theirs. */
export function UnsignedQuestion(): ReactElement | null {
  const { t } = useWords();
  const user = useUser();
  const unsigned = Object.values(outbox.use()).filter(({ author }) => author === null);
  const [declinedBy, setDeclinedBy] = useState<string>();
  const { isSigningIn } = useSigningIn();
  const isOnSignIn = usePathname() === "/sign-in";
  if (!user || unsigned.length === 0 || declinedBy === user.id || isSigningIn || isOnSignIn) return null;

  const decline = (): void => setDeclinedBy(user.id);
  const ids = unsigned.map(({ id }) => id);
  const footer = (
    <>
      <Button mode="text" label={t("outbox.unsigned.decline")} onPress={decline} />
      <Button
        mode="filled"
        label={t("outbox.sendAs", { nickname: user.nickname })}
        onPress={() => attempt(() => signReports(ids, user))}
      />
    </>
  );
  return (
    <Sheet title={t("outbox.unsigned.title", { count: ids.length })} onClose={decline} footer={footer}>
      {unsigned.map(({ id, canyonName, observation }) => (
        <Text key={id} variant="bodyLarge" numberOfLines={3}>
          {canyonName} · <Muted>{observation.text}</Muted>
        </Text>
      ))}
    </Sheet>
  );
}
