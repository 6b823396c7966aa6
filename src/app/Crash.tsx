import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { EmptyPage } from "@/components/EmptyState";

type Props = PropsWithChildren<{ message: string; onRetry: () => void }>;

function Apology({ message, onRetry, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyPage icon="warning" tone="amber" message={message}>
      <Button
        label={t("common.retry")}
        icon="retry"
        tone="blue"
        onPress={onRetry}
      />
      {children}
    </EmptyPage>
  );
}

export function StartFailure({ onRetry }: Pick<Props, "onRetry">): ReactNode {
  const { t } = useTranslation();
  return <Apology message={t("errors.cannotOpen")} onRetry={onRetry} />;
}

export function AppCrash({
  resetErrorBoundary,
  children,
}: PropsWithChildren<FallbackProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <Apology message={t("errors.crash")} onRetry={resetErrorBoundary}>
      {children}
    </Apology>
  );
}

export function ScreenCrash(props: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppCrash {...props}>
      {navigation.canGoBack() && (
        <Button
          label={t("common.back")}
          icon="previous"
          onPress={navigation.goBack}
        />
      )}
    </AppCrash>
  );
}
