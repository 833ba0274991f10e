import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Chip,
  ChipRow,
  IconButton,
  ListRow,
  useAsyncAction,
  useConfirm,
  useTheme,
} from '../../../ui';
import { useSearchService } from '../context';
import { isSameDestination, type Destination } from '../destination/destination';
import { openDestination } from '../place-routes';
import { favoriteKindSchema, type FavoriteKind } from './search-service';

const FAVORITE_ICONS = { home: House, work: Briefcase };

function formatAddress({ name, missingHouseNumber, area }: Destination): string {
  const address = missingHouseNumber ? `${name} ${missingHouseNumber}` : name;
  return area ? `${address}, ${area}` : address;
}

/** Opens Home or Work, or asks for its address. */
function openFavorite(kind: FavoriteKind, favorite: Destination | null): void {
  if (favorite) openDestination(favorite);
  else router.push({ pathname: '/search', params: { saveAs: kind } });
}

export function FavoriteButtons() {
  const { t } = useTranslation('places');
  const { colors } = useTheme();
  const state = useStore(useSearchService().store);
  return favoriteKindSchema.options.map((kind) => (
    <IconButton
      key={kind}
      icon={FAVORITE_ICONS[kind]}
      label={t(`favorites.${kind}.name`)}
      color={state[kind] ? 'primary' : 'textMuted'}
      onPress={() => openFavorite(kind, state[kind])}
      style={{ backgroundColor: state[kind] ? colors.primarySurface : colors.surface }}
    />
  ));
}

export function FavoriteRows() {
  const { t } = useTranslation('places');
  const state = useStore(useSearchService().store);
  return favoriteKindSchema.options.map((kind) => {
    const favorite = state[kind];
    return (
      <ListRow
        key={kind}
        icon={FAVORITE_ICONS[kind]}
        title={t(`favorites.${kind}.name`)}
        subtitle={favorite ? formatAddress(favorite) : t('favorites.unset')}
        onPress={() => openFavorite(kind, favorite)}
      />
    );
  });
}

/** Saves `destination` as Home or Work, or removes it. */
export function FavoriteChips({ destination }: { destination: Destination }) {
  const { t } = useTranslation('places');
  const { store, setFavorite } = useSearchService();
  const state = useStore(store);
  const confirm = useConfirm();
  const isSaved = (favorite: Destination | null) =>
    favorite !== null && isSameDestination(favorite, destination);

  const { run: toggleFavorite } = useAsyncAction(async (kind: FavoriteKind) => {
    const favorite = state[kind];
    if (isSaved(favorite)) return setFavorite(kind, null);
    const isConfirmed =
      !favorite ||
      (await confirm({
        title: t(`favorites.${kind}.replace`),
        message: t('favorites.current', { address: formatAddress(favorite) }),
        confirmLabel: t('favorites.replace'),
      }));
    if (isConfirmed) await setFavorite(kind, destination);
  });

  return (
    <ChipRow>
      {favoriteKindSchema.options.map((kind) => (
        <Chip
          key={kind}
          label={t(`favorites.${kind}.mark`)}
          icon={FAVORITE_ICONS[kind]}
          isSelected={isSaved(state[kind])}
          onPress={() => toggleFavorite(kind)}
        />
      ))}
    </ChipRow>
  );
}
