export { Badge } from './badge';
export { Banner } from './banner';
export { BottomSheet } from './bottom-sheet';
export { Button } from './button';
export { Chip, ChipRow } from './chip';
export { ChipField, ChipGroup } from './chip-group';
export { CodeField, CODE_INPUT_STYLE } from './code-field';
export { ConfirmDialogProvider, useConfirm } from './confirm-dialog';
export { DateTimeField } from './date-time/date-time-field';
export { getErrorMessageKey } from './error-message';
export { ErrorText } from './error-text';
export { Field } from './field';
export { FONT_FAMILIES, useAppFonts } from './fonts';
export { FormTextField } from './form-text-field';
export { Icon } from './icon';
export { IconButton } from './icon-button';
export { LegendKey } from './legend-key';
export { ListRow } from './list-row';
export { LocationBanner } from './map/location-banner';
export { LocationPicker } from './map/location-picker';
export { MapProvider, useIsMapAvailable } from './map/map-provider';
export { MapView } from './map/map-view';
export { NavigationThemeProvider } from './navigation-theme';
export { PhotoButtons } from './photo-buttons';
export { QueryStatus } from './query-status';
export { Screen } from './screen';
export { SearchBar } from './search-bar';
export { SearchField } from './search-field';
export { Section, SectionHeading } from './section';
export { SegmentedControl } from './segmented-control';
export { Shield } from './shield';
export { EmptyState, LoadingState } from './states';
export { SwitchRow } from './switch-row';
export { TabIcon } from './tab-icon';
export { FIXED_TEXT_MAX_FONT_SCALE, MaxFontScaleContext, Text } from './text';
export { TextField } from './text-field';
export {
  createThemedStyles,
  FLOATING_SHADOW,
  getFloatingStyle,
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  ThemeProvider,
  TOUCH_TARGET,
  useTheme,
  type Tone,
} from './theme';
export { TileButton } from './tile-button';
export { ToastProvider, useToast } from './toast';
export { toggleItem } from './toggle-item';
export { useAsyncAction } from './use-async-action';
export { useDiscardGuard } from './use-discard-guard';
export { useEnableLocationAction, useOpenSettingsAction } from './use-permission-actions';
