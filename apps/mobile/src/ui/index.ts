export { Badge } from './feedback/badge';
export { Banner, BannerButtonSizeContext } from './feedback/banner';
export { BottomSheet } from './layout/bottom-sheet';
export { Button } from './controls/button';
export { Chip, ChipRow } from './controls/chip';
export { ChipField, ChipGroup } from './controls/chip-group';
export { CodeField, CODE_INPUT_STYLE } from './forms/code-field';
export { ConfirmDialogProvider, useConfirm } from './feedback/confirm-dialog';
export { DateTimeField } from './forms/date-time/date-time-field';
export { getErrorMessageKey } from './feedback/error-message';
export { ErrorText } from './feedback/error-text';
export { FeedbackProvider, useHaptics } from './feedback/feedback-provider';
export { Field } from './forms/field';
export { FONT_FAMILIES, useAppFonts } from './fonts';
export { FormScrollView } from './forms/form-scroll-view';
export { FormTextField } from './forms/form-text-field';
export { Icon } from './icon';
export { IconButton } from './controls/icon-button';
export { ignoreRepeatedTaps } from './controls/ignore-repeated-taps';
export { CategoryIcon } from './category-icon';
export { ListRow } from './layout/list-row';
export { LocationBanner } from './map/location-banner';
export { LocationPicker } from './map/location-picker';
export { MapCard } from './map/map-card';
export { MAP_PANEL_OVERLAP_DP, MapPanel } from './map/map-panel';
export { MapProvider, useIsMapAvailable } from './map/map-provider';
export { MapView } from './map/map-view';
export { NavigationThemeProvider } from './navigation-theme';
export { PhotoButtons } from './controls/photo-buttons';
export { PromotionIcon } from './promotion-icon';
export { ProgressBar } from './feedback/progress-bar';
export { QueryStatus } from './feedback/query-status';
export { Screen } from './layout/screen';
export { SearchBar } from './controls/search-bar';
export { SearchField } from './controls/search-field';
export { Section, SectionHeading } from './layout/section';
export { SegmentedControl } from './controls/segmented-control';
export { selectTextColor } from './select-text-color';
export { CodeLabel } from './code-label';
export { EmptyState, LoadingState } from './feedback/states';
export { SlideIn } from './feedback/motion';
export { SwitchRow } from './controls/switch-row';
export { TabIcon } from './controls/tab-icon';
export { FIXED_TEXT_MAX_FONT_SCALE, MaxFontScaleContext, Text } from './text';
export { TextField } from './forms/text-field';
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
export { TileButton } from './controls/tile-button';
export { ToastOutlet, ToastProvider, useToast } from './feedback/toast';
export { toggleItem } from './controls/toggle-item';
export { useAsyncAction, useErrorToast } from './feedback/use-async-action';
export { useDiscardGuard } from './forms/use-discard-guard';
export { useEnableLocationAction, useOpenSettingsAction } from './feedback/use-permission-actions';
