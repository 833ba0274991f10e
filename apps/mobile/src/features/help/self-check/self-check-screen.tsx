import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Banner,
  Button,
  LoadingState,
  Screen,
  Section,
  SectionHeading,
  Text,
  useAsyncAction,
} from '../../../ui';
import { SoundTest } from '../../drive';
import { useBuildDescription } from '../use-build-description';
import { CheckRow } from './check-row';
import type { Status } from './findings';
import { ReminderTest } from './reminder-test';
import {
  formatResults,
  getVerdict,
  GROUP_NAMES,
  listGroupProblems,
  type CheckResult,
} from './run-self-check';
import { useSelfCheck } from './use-self-check';

const VERDICT_TONES = { failed: 'danger', warning: 'warning', passed: 'success' } as const;

export function SelfCheckScreen() {
  const { t } = useTranslation('help');
  const { data: results, refetch } = useSelfCheck();
  return (
    <Screen title={t('selfCheck.title')} footer={results && <ShareButton results={results} />}>
      {results ? (
        <ResultList results={results} onRemedied={() => void refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function ResultList({ results, onRemedied }: { results: CheckResult[]; onRemedied: () => void }) {
  const { t } = useTranslation('help');

  function renderRows(title: string, ...statuses: Status[]) {
    const rows = results
      .filter(({ status }) => statuses.includes(status))
      .map((result) => <CheckRow key={result.name} result={result} onRemedied={onRemedied} />);
    return rows.length > 0 && [<SectionHeading key="heading" title={title} />, ...rows];
  }

  return (
    <>
      <Section>
        {GROUP_NAMES.map((name) => {
          const verdict = getVerdict(results, name);
          const problems = listGroupProblems(results, name).map((problem) =>
            t(`checks.${problem.name}`),
          );
          return (
            <Banner
              key={name}
              tone={VERDICT_TONES[verdict]}
              title={t(`verdicts.${name}.${verdict}`)}
              message={
                verdict === 'passed'
                  ? t(`verdicts.${name}.hint`)
                  : t('verdicts.remedyHint', { checks: problems.join(', ') })
              }
            />
          );
        })}
      </Section>
      {renderRows(t('selfCheck.problems'), 'failed', 'warning')}
      <Section title={t('selfCheck.tests')}>
        <SoundTest />
        <ReminderTest />
      </Section>
      {renderRows(t('selfCheck.unknown'), 'unknown')}
      {renderRows(t('selfCheck.passed'), 'passed')}
    </>
  );
}

function ShareButton({ results }: { results: CheckResult[] }) {
  const { t } = useTranslation('help');
  const { links } = useRuntime().platform;
  const buildDescription = useBuildDescription();
  const shareAction = useAsyncAction(() =>
    links.shareText(`${buildDescription}\n${formatResults(results, t)}`),
  );
  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t('selfCheck.shareHint')}
      </Text>
      <Button icon={Share2} label={t('selfCheck.share')} onPress={shareAction.run} />
    </>
  );
}
