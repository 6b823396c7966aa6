import { loginSchema } from "@picture-steps/core/api/auth";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import appIcon from "@/assets/icon.png";
import { Banner } from "@/components/Banner";
import { Submit } from "@/components/form/Submit";
import { TextField } from "@/components/form/TextField";
import { Column, Inline } from "@/components/Layout";
import { Page } from "@/components/Page";
import { GoogleButton } from "@/components/people/GoogleButton";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { size, space } from "@/constants/theme";
import {
  useSessionActions,
  useSessionPhase,
  useSessionPlanner,
} from "@/context/session";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import { useCapabilities } from "@/hooks/server-query";
import type { RouteProps } from "../routes";

export function SignInScreen({ navigation }: RouteProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const phase = useSessionPhase();
  const can = useCapabilities();
  const email = useSessionPlanner()?.state.getState().account.email ?? "";
  const form = useCheckedForm(loginSchema, { email, password: "" });
  const submit = useSubmit(form, (body) => signIn({ way: "login", body }));
  const typedSoFar = (): { email: string } => ({
    email: form.getValues("email"),
  });
  return (
    <Screen title={t("appName")} left={null}>
      <Page>
        <Inline gap="lg">
          <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
          <Text variant="body" color="inkSoft" style={styles.motto}>
            {t("signIn.motto")}
          </Text>
        </Inline>
        {(phase === "expired" || phase === "removed") && (
          <Banner icon="info" tone="amber" message={t(`signIn.${phase}`)} />
        )}
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t("signIn.email")}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <TextField
          control={form.control}
          name="password"
          kind="password"
          label={t("signIn.password")}
          enterKeyHint="go"
          onSubmitEditing={() => submit.run()}
        />
        <Submit action={submit} label={t("signIn.submit")} />
        {can.google && <GoogleButton />}
        <Column gap="sm">
          <Row
            icon="key"
            title={t("signIn.withCode")}
            onPress={() => navigation.navigate("CodeSignIn")}
          />
          {can.signUp && (
            <Row
              icon="newPerson"
              title={t("signUp.offer")}
              onPress={() => navigation.navigate("SignUp", typedSoFar())}
            />
          )}
          {can.passwordReset && (
            <Row
              icon="mail"
              title={t("password.forgot")}
              onPress={() => navigation.navigate("ResetPassword", typedSoFar())}
            />
          )}
        </Column>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: space.lg,
  },
  motto: { flex: 1 },
});
