import { selectTestEdge } from '../../domain/baselineTest';
import { EDGE_SIZES_MM } from '../../domain/limits';
import { formatEdge } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import FieldError from '../ui/FieldError';
import OptionGrid from '../ui/OptionGrid';

/** Selects the edges that the climber owns, and names the one that the test will use. */
export default function EdgesCard({ edgesMm, onChange }) {
  const isEmpty = edgesMm.length === 0;
  const subtitle = isEmpty
    ? t('onboarding.edges.hint')
    : t('onboarding.edges.hintWithTestEdge', { edge: formatEdge(selectTestEdge(edgesMm)) });
  const options = EDGE_SIZES_MM.map((edgeMm) => ({
    value: edgeMm,
    label: String(edgeMm),
    accessibilityLabel: formatEdge(edgeMm),
  }));

  function toggleEdge(toggledMm) {
    if (edgesMm.includes(toggledMm)) onChange(edgesMm.filter((edgeMm) => edgeMm !== toggledMm));
    else onChange([...edgesMm, toggledMm].sort((first, second) => first - second));
  }

  return (
    <Card title={t('onboarding.edges.title')} subtitle={subtitle}>
      <OptionGrid
        label={t('onboarding.edges.title')}
        options={options}
        isMultiple
        selectedValues={edgesMm}
        onSelect={toggleEdge}
      />
      <FieldError message={isEmpty ? t('onboarding.edges.required') : null} />
    </Card>
  );
}
