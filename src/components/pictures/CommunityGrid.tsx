import { FlashList } from "@shopify/flash-list";
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { size, space } from "@/constants/theme";
import type { LabelledPhoto } from "@/db/community-photos";
import { useDrawAhead } from "@/hooks/draw-ahead";
import { useCommunityPhotos } from "@/hooks/pictures";
import { searchIn } from "@/utils/search";
import { EmptyState } from "../EmptyState";
import { Input } from "../form/Input";
import { Column } from "../Layout";
import { Loaded } from "../Loaded";
import { Heading, Text } from "../Text";
import { Touchable } from "../Touchable";
import { CommunityPause } from "./CommunityPause";
import { Picture } from "./Picture";

const CELL_WIDTH = 104;

type Props = { header: ReactNode; onPick: (id: string) => void };

export function CommunityGrid({ header, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const photos = useCommunityPhotos();
  const [typed, setTyped] = useState("");
  const wanted = useDeferredValue(typed);
  const search = useMemo(
    () => searchIn(photos.data ?? [], ({ label }) => label),
    [photos.data]
  );
  const found = useMemo(() => search(wanted), [search, wanted]);
  // A key press must not draw the pictures again before it shows.
  const renderPhoto = useCallback(
    ({ item }: { item: LabelledPhoto }) => (
      <Touchable
        aria-label={item.label}
        style={styles.cell}
        onPress={() => onPick(item.id)}
      >
        <Picture id={item.id} style={styles.picture} />
        <Text centered numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {item.label}
        </Text>
      </Touchable>
    ),
    [onPick]
  );
  return (
    <FlashList
      {...useDrawAhead()}
      data={found}
      numColumns={Math.max(
        2,
        Math.floor(Math.min(width, size.column) / (CELL_WIDTH * fontScale))
      )}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <Column style={styles.header}>
          {typed === "" && header}
          <Heading variant="action">{t("picker.community")}</Heading>
          <CommunityPause />
          <Input
            label={t("picker.search")}
            placeholder={t("picker.search")}
            inputMode="search"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
        </Column>
      }
      ListEmptyComponent={
        <Loaded query={photos}>
          {(all) => (
            <EmptyState
              icon="gallery"
              message={t(all.length > 0 ? "picker.noMatch" : "picker.noPhotos")}
            />
          )}
        </Loaded>
      }
      renderItem={renderPhoto}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md, paddingBottom: space.lg },
  header: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  cell: { padding: space.xs, paddingBottom: space.sm, gap: space.xs },
  picture: { aspectRatio: 1 },
});
