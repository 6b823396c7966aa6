import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import { useEffect, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { radius, size, space, typeScale } from "@/constants/theme";
import type { Notice } from "@/services/notifications";
import { usePalette } from "@/utils/use-palette";
import { notifier, respond, startRinging } from "./notifier";
import { usePhoneState } from "./phone-state";
import { SystemButton } from "./SystemButton";

/** The reminders that have rung. They push the app down, so that none of it is covered. */
export function Notices(): ReactNode {
  const shown = usePhoneState((state) => state.shown);
  useEffect(() => startRinging(), []);
  if (shown.length === 0) return null;
  return (
    <ScrollView
      role="region"
      aria-label="Notifications"
      style={styles.shade}
      contentContainerStyle={styles.list}
    >
      {shown.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </ScrollView>
  );
}

function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { card, amber, amberEdge, onAmber, ink, inkSoft } = usePalette();
  const snoozeLabel = usePhoneState((state) => state.snoozeLabel);
  return (
    <View
      role="alert"
      style={[styles.card, { backgroundColor: card, borderColor: amberEdge }]}
    >
      <Pressable
        role="button"
        onPress={() => respond({ action: "open", notice })}
        style={({ pressed }) => [styles.message, pressed && styles.pressed]}
      >
        <View aria-hidden style={[styles.bell, { backgroundColor: amber }]}>
          <FontAwesome6
            name={notice.sound ? "bell" : "bell-slash"}
            solid
            size={22}
            color={onAmber}
          />
        </View>
        <View style={styles.words}>
          <Text style={[typeScale.title, { color: ink }]}>{notice.title}</Text>
          <Text style={[typeScale.detail, { color: inkSoft }]}>
            {notice.body}
          </Text>
        </View>
      </Pressable>
      <View style={styles.actions}>
        {notice.occurrence && (
          <SystemButton
            label={snoozeLabel}
            onPress={() => respond({ action: "snooze", notice })}
          />
        )}
        <SystemButton
          label="Dismiss"
          onPress={() => notifier.dismiss(notice.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { flexGrow: 0, flexShrink: 0, maxHeight: "40%" },
  list: { padding: space.sm, gap: space.sm, alignItems: "center" },
  card: {
    width: "100%",
    maxWidth: size.column,
    padding: space.md,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  message: { flexDirection: "row", alignItems: "center", gap: space.md },
  pressed: { opacity: 0.7 },
  bell: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
