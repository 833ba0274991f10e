import type { Place } from '@guide/core/places';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { SPACING, TileButton, useAsyncAction } from '../../../ui';
import { getContactLinks, type ContactLink } from '../contact-links';

const CONTACT_ICONS = { phone: Phone, website: Globe, email: Mail };

export function ContactActions({ place }: { place: Place }) {
  const contactLinks = getContactLinks(place);
  if (contactLinks.length === 0) return null;
  return (
    <View style={styles.row}>
      {contactLinks.map((link) => (
        <ContactButton key={link.type} {...link} />
      ))}
    </View>
  );
}

function ContactButton({ type, text, url }: ContactLink) {
  const { t } = useTranslation('places');
  const { links } = useRuntime().platform;
  const { run: openLink } = useAsyncAction(
    () => links.openUrl(url),
    () => t('detail.noAppForContact', { contact: text }),
  );
  return (
    <TileButton
      label={t(`contacts.${type}`)}
      icon={CONTACT_ICONS[type]}
      onPress={openLink}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
