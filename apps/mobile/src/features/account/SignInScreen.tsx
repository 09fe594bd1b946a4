import { codeVerificationSchema, emailSchema, type User } from "@canyon-topo/core";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { describeFailure, isTemporary, Refused } from "@/api/failure";
import { session } from "@/api/session";
import { TermsInBrief } from "@/features/legal/TermsInBrief";
import { currentWords, useWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { Button } from "@/ui/Button";
import { Page } from "@/ui/layout";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { requestCode, signIn } from "./account";
import { NicknameForm } from "./NicknameForm";
import { OneFieldForm } from "./OneFieldForm";
import { onSignInClosed } from "./requireSignIn";

type Step = { name: "email" | "code"; email: string } | { name: "nickname"; user: User };

function describe(error: unknown): string {
  const isLimit = error instanceof Refused && error.status === 429;
  return isTemporary(error) && !isLimit ? currentWords().t("account.unavailable") : describeFailure(error);
}

export function SignInScreen(): ReactElement {
  const { t } = useWords();
  const [step, setStep] = useState<Step>({ name: "email", email: "" });
  useEffect(() => {
    // Reached by the browser's history or a link, with nothing left to do.
    if (session.get().token) goBack();
    return onSignInClosed;
  }, []);

  const sendCode = async (email: string): Promise<void> => {
    await requestCode(email);
    setStep({ name: "code", email });
  };
  const resend = (email: string): Promise<void> =>
    requestCode(email).then(
      () => toast(t("account.code.resent")),
      (error: unknown) => toast(describe(error), "error"),
    );
  const verify = async (email: string, code: string): Promise<void> => {
    const user = await signIn(email, code);
    if (user.nicknameChosen) goBack();
    else setStep({ name: "nickname", user });
  };
  return (
    <Screen title={t("account.signIn")}>
      <Page style={styles.form}>
        {step.name === "email" && (
          <>
            <Text variant="bodyLarge">{t("account.email.intro")}</Text>
            <OneFieldForm
              label={t("account.email.label")}
              help={t("account.email.help")}
              initial={step.email}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              schema={emailSchema}
              action={t("account.email.action")}
              submit={sendCode}
              describe={describe}
            />
            <TermsInBrief />
          </>
        )}
        {step.name === "code" && (
          <>
            <Text variant="bodyLarge">{t("account.code.intro", { email: step.email })}</Text>
            <OneFieldForm
              label={t("account.code.label")}
              inputMode="numeric"
              autoComplete="one-time-code"
              schema={codeVerificationSchema.shape.code}
              action={t("account.signIn")}
              submit={(code) => verify(step.email, code)}
              describe={describe}
            />
            <Button mode="text" label={t("account.code.resend")} onPress={() => resend(step.email)} />
            <Button
              mode="text"
              label={t("account.code.otherAddress")}
              onPress={() => setStep({ ...step, name: "email" })}
            />
          </>
        )}
        {step.name === "nickname" && (
          <>
            <Text variant="bodyLarge">{t("account.nickname.intro")}</Text>
            <NicknameForm user={step.user} onDone={goBack} />
            <Button mode="text" label={t("account.nickname.later")} onPress={goBack} />
          </>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { maxWidth: 480, gap: 16 } });
