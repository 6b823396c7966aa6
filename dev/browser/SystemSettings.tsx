import { xor } from "es-toolkit";
import { useEffect, type ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, Text, View } from "react-native";
import { create } from "zustand";
import { radius, size, space, typeScale } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { usePhoneState, type Permission } from "./phone-state";
import { SystemButton } from "./SystemButton";

const permissions: [Permission, string][] = [
  ["notifications", "Allow notifications"],
  ["camera", "Allow camera"],
  ["gallery", "Allow gallery"],
];

const useIsOpen = create(() => false);

export async function openSettings(): Promise<void> {
  useIsOpen.setState(true);
}

/** The app links to the settings only once something is denied. */
function openOnShortcut({ altKey, code }: KeyboardEvent): void {
  if (altKey && code === "KeyS") void openSettings();
}

function returnToApp(): void {
  useIsOpen.setState(false);
  // AppState now reports "active", as it does on coming back from a phone's settings.
  document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
}

/** The app's page in the phone's settings, with its gallery album. */
export function SystemSettings(): ReactNode {
  const { backdrop, card, ink, inkSoft, blue } = usePalette();
  const { denied, album } = usePhoneState();
  useEffect(() => {
    addEventListener("keydown", openOnShortcut);
    return () => removeEventListener("keydown", openOnShortcut);
  }, []);
  if (!useIsOpen()) return null;
  return (
    <Modal transparent aria-label="Phone settings" onRequestClose={returnToApp}>
      <ScrollView
        style={{ backgroundColor: backdrop }}
        contentContainerStyle={styles.centre}
      >
        <View style={[styles.panel, { backgroundColor: card }]}>
          <Text role="heading" style={[typeScale.heading, { color: ink }]}>
            Phone settings
          </Text>
          <View>
            {permissions.map(([permission, label]) => (
              <label key={permission}>
                <View style={styles.row}>
                  <Text style={[typeScale.body, { color: ink }]}>{label}</Text>
                  <input
                    type="checkbox"
                    checked={!denied.includes(permission)}
                    onChange={() =>
                      usePhoneState.setState({
                        denied: xor(denied, [permission]),
                      })
                    }
                    style={{
                      width: 28,
                      height: 28,
                      accentColor: blue,
                      colorScheme: "light dark",
                    }}
                  />
                </View>
              </label>
            ))}
          </View>
          <Text style={[typeScale.title, { color: ink }]}>
            Photos in the album: {album.length}
          </Text>
          {album.length > 0 && (
            <ScrollView tabIndex={0} style={styles.album}>
              <Text style={[typeScale.detail, { color: inkSoft }]}>
                {album.join("\n")}
              </Text>
            </ScrollView>
          )}
          <SystemButton label="Back to the app" onPress={returnToApp} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    padding: space.lg,
    alignItems: "center",
    justifyContent: "center",
  },
  panel: {
    width: "100%",
    maxWidth: size.dialog,
    padding: space.xl,
    gap: space.lg,
    borderRadius: radius.card,
  },
  row: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  album: { maxHeight: 5 * typeScale.detail.lineHeight },
});
