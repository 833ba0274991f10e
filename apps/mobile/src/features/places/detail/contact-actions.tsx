import type { Place } from '@guide/core/places';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { BottomSheet, ListRow, SPACING, Text, TileButton, useToast } from '../../../ui';
import { getContactLinks, type ContactLink } from '../contact-links';

const CONTACT_ICONS = { phone: Phone, website: Globe, email: Mail };

export function ContactActions({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const { links } = useRuntime().platform;
  const [choices, setChoices] = useState<ContactLink[]>([]);
  const showToast = useToast();
  const contactLinks = getContactLinks(place);
  const types = [...new Set(contactLinks.map(({ type }) => type))];

  function openLink({ text, url }: ContactLink): void {
    setChoices([]);
    links.openUrl(url).catch(() => {
      showToast({ message: t('detail.noAppForContact', { contact: text }), isError: true });
    });
  }

  function openContact(type: ContactLink['type']): void {
    const candidates = contactLinks.filter((link) => link.type === type);
    if (candidates.length > 1) setChoices(candidates);
    else candidates.forEach(openLink);
  }

  if (types.length === 0 && !place.phone) return null;
  return (
    <View style={styles.contacts}>
      {place.phone ? (
        <Text selectable color="textMuted">
          {place.phone.replace(/; ?/g, ', ')}
        </Text>
      ) : null}
      <View style={styles.row}>
        {types.map((type) => (
          <TileButton
            key={type}
            label={t(`contacts.${type}`)}
            icon={CONTACT_ICONS[type]}
            onPress={() => openContact(type)}
            style={styles.button}
          />
        ))}
      </View>
      <BottomSheet
        isOpen={choices.length > 0}
        title={t('contacts.phone')}
        onClose={() => setChoices([])}
      >
        {choices.map((link, index) => (
          <ListRow key={index} icon={Phone} title={link.text} onPress={() => openLink(link)} />
        ))}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  contacts: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
