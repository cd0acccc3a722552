import { answerDiligence, withdrawAssessment } from '@trace/domain/due-diligence/assessments';
import {
  CRITERIA,
  criteriaFor,
  CRITERION_LABELS,
  LEGALITY_AREAS,
  LEGALITY_LABELS,
  type Criterion,
  type LegalityArea,
} from '@trace/domain/due-diligence/criteria';
import { countGaps, judgementsWith } from '@trace/domain/due-diligence/gaps';
import type { DiligenceReport } from '@trace/domain/due-diligence/reports';
import { sayIngredient } from '@trace/domain/ledger/ingredient';
import { toGrams } from '@trace/domain/values/quantity';
import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { sayDocument } from '~/features/documents/words';
import { useLot, type LotRow } from '~/features/ledger/lot-rows';
import { ReasonDialog } from '~/forms/reason-dialog';
import { countryName, dotted, formatDay, formatNumber, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Item, NoItems } from '~/ui/item';
import { TwoColumns } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Badge, Notice } from '~/ui/status';
import { EvidenceDialog, JudgementDialog, plainCriteriaOf, RestDialog, SignDialog } from './answer-dialogs';
import { ConclusionNotice } from './conclusion';
import { Filings } from './filings';
import { useDiligence, useEarlierAnswers } from './queries';
import { DONE, findingsIn, RISK_LOOKS, TO_DO } from './words';

type Opened = { area: LegalityArea } | { criterion: Criterion } | 'rest' | 'sign' | 'withdraw';

interface StepProps {
  report: DiligenceReport;
  open: (opened: Opened) => void;
}

function Information({
  lotId,
  report: { facts, answers, gaps, documents: known },
  open,
}: StepProps & { lotId: string }): ReactNode {
  const sayEvidence = (area: LegalityArea): string => {
    const { document_ids = [], note } = answers.legality[area] ?? {};
    const cited = document_ids.map((id) => known.find((each) => each.id === id));
    return dotted(...cited.map((each) => (each ? sayDocument(each) : t('A document that is gone'))), note);
  };
  return (
    <>
      <Card title={t('1. Information')}>
        <Facts
          facts={[
            [t('Product'), dotted(facts.commodity, facts.hs_code)],
            [t('Relevant ingredient'), sayIngredient(facts.ingredient, t)],
            [t('Quantity'), formatQuantity(toGrams(facts.kg))],
            [t('Suppliers'), facts.suppliers.join(', ')],
            [
              t('Countries of production'),
              facts.countries.map(({ country }) => countryName(country)).join(', '),
            ],
            [
              t('First bought'),
              [...new Set([facts.produced_from, facts.produced_until])]
                .flatMap((day) => (day ? formatDay(day) : []))
                .join(' – '),
            ],
            [t('Plots'), formatNumber(facts.plots)],
          ]}
        />
        {gaps.geolocation && (
          <Notice tone="bad" action={{ label: t('See why'), href: `/lots/${lotId}?view=eudr` }}>
            {t('Not every plot is located and clear of forest loss.')}
          </Notice>
        )}
      </Card>
      <Card list title={t('Evidence of legality')}>
        {gaps.documents && (
          <NoItems>{t('Cite at least one valid document. Notes alone are no evidence.')}</NoItems>
        )}
        {LEGALITY_AREAS.map((area) => (
          <Item
            key={area}
            title={t(LEGALITY_LABELS[area])}
            detail={sayEvidence(area)}
            trailing={<Badge {...(gaps.legality.includes(area) ? TO_DO : DONE)} />}
            onPress={() => open({ area })}
          />
        ))}
      </Card>
    </>
  );
}

function Assessment({ report, open }: StepProps): ReactNode {
  const { facts, answers, gaps } = report;
  const judgements = judgementsWith(answers, facts);
  const findings = findingsIn(facts);
  const asked = criteriaFor(facts);
  const concerns = CRITERIA.filter((criterion) => judgements[criterion]?.risk === 'concern');
  return (
    <>
      <Card
        list
        title={t('2. Risk assessment')}
        action={
          plainCriteriaOf(report).length > 1 && {
            label: t('The rest is negligible'),
            onPress: () => open('rest'),
          }
        }
      >
        {asked.length < CRITERIA.length && (
          <NoItems>{t('All of it comes from low-risk countries, so only the chain needs a look.')}</NoItems>
        )}
        {asked.map((criterion) => {
          const { risk, note } = judgements[criterion] ?? {};
          return (
            <Item
              key={criterion}
              title={t(CRITERION_LABELS[criterion])}
              detail={note ?? findings[criterion]}
              trailing={
                <Badge {...(risk && !gaps.unjudged.includes(criterion) ? RISK_LOOKS[risk] : TO_DO)} />
              }
              onPress={() => open({ criterion })}
            />
          );
        })}
      </Card>
      <Card list title={t('3. Mitigation')}>
        {concerns.map((criterion) => {
          const { measure, done_on } = judgements[criterion] ?? {};
          return (
            <Item
              key={criterion}
              title={t(CRITERION_LABELS[criterion])}
              detail={dotted(measure, done_on && formatDay(done_on))}
              trailing={<Badge {...(gaps.unmitigated.includes(criterion) ? TO_DO : DONE)} />}
              onPress={() => open({ criterion })}
            />
          );
        })}
        {concerns.length === 0 && (
          <NoItems>{t('Each concern shows here, until something has been done about it.')}</NoItems>
        )}
      </Card>
    </>
  );
}

function Steps({ lot, report }: { lot: LotRow; report: DiligenceReport }): ReactNode {
  const device = useDevice();
  const [opened, open] = useState<Opened>();
  const earlier = useEarlierAnswers(report);
  const { state, signed } = report;
  const props = { lotId: lot.id, report, onClose: () => open(undefined) };
  const left = countGaps(report.gaps);
  return (
    <Screen
      title={t('Due diligence')}
      subtitle={dotted(
        lot.code,
        left > 0 && plural(left, '{{count}} point is open', '{{count}} points are open'),
      )}
      back={`/lots/${lot.id}?view=eudr`}
      primary={{
        label: state === 'unsigned' ? t('Sign') : t('Sign again'),
        icon: PenLine,
        onPress: () => open('sign'),
      }}
      actions={[
        earlier
          ? {
              label: t('Start from the last one'),
              icon: Copy,
              onPress: () => tryAction(() => device.run(answerDiligence, { lot_id: lot.id, ...earlier })),
            }
          : false,
        signed
          ? {
              label: t('Withdraw the conclusion'),
              icon: Undo2,
              destructive: true,
              onPress: () => open('withdraw'),
            }
          : false,
      ]}
    >
      {signed && <ConclusionNotice report={report} />}
      <Filings lot={lot} report={report} />
      <TwoColumns>
        <Information lotId={lot.id} {...{ report, open }} />
        <Assessment {...{ report, open }} />
      </TwoColumns>
      {typeof opened === 'object' &&
        ('area' in opened ? (
          <EvidenceDialog {...props} {...opened} />
        ) : (
          <JudgementDialog {...props} {...opened} />
        ))}
      {opened === 'rest' && <RestDialog {...props} />}
      {opened === 'sign' && <SignDialog {...props} />}
      {opened === 'withdraw' && (
        <ReasonDialog
          label={t('Withdraw the conclusion')}
          text={t('It stays on record. A statement that was filed on it stands until you withdraw that too.')}
          command={withdrawAssessment}
          data={{ id: signed?.id }}
          onClose={props.onClose}
        />
      )}
    </Screen>
  );
}

function DiligencePage({ lot }: { lot: LotRow }): ReactNode {
  const query = useDiligence(lot.id);
  if (query.data) return <Steps lot={lot} report={query.data} />;
  return (
    <Screen title={t('Due diligence')} subtitle={lot.code} back={`/lots/${lot.id}`}>
      <Online query={query}>{() => null}</Online>
    </Screen>
  );
}

export function DiligenceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Found record={useLot(id)} subject={id} back="/eudr">
      {(lot) => <DiligencePage key={lot.id} lot={lot} />}
    </Found>
  );
}
