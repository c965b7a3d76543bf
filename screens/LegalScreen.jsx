import AppText from '../components/ui/AppText';
import Band from '../components/ui/Band';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Screen from '../components/ui/Screen';
import { TRIAL_DAYS } from '../domain/subscription';
import { t } from '../utils/i18n';
import { getStoreName } from '../utils/formatStore';

/** The Terms or the Privacy policy. Both ship in the app, so they open offline. */
export default function LegalScreen({ navigation, route }) {
  const { name, overline, title, summary, sections } = t(`legal.${route.params.documentId}`, {
    returnObjects: true,
    store: getStoreName(),
    trialDays: TRIAL_DAYS,
  });

  return (
    <Screen title={name} onBack={navigation.goBack}>
      <Band
        color="bandNeutral"
        overline={overline}
        title={title}
        titleVariant="title"
        drawing="document"
      >
        <AppText color="onBand">{summary}</AppText>
      </Band>
      {sections.map((section) => (
        <Card key={section.title} title={section.title}>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
      <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
    </Screen>
  );
}
