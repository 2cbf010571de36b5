import { useWords } from 'context/LanguageContext';

import { Button } from '../buttons/Button';
import { ProblemNotice } from '../cards/ProblemNotice';
import { Screen } from './Screen';

/** A Screen that ends in Save, for a `useEditor`. `remedy` is offered inside its problem. */
export function FormScreen({ editor, saveLabel, remedy, canSave = true, ...screenProps }) {
  const { t } = useWords();
  const footer = canSave && (
    <>
      <ProblemNotice problem={editor.problem}>{remedy}</ProblemNotice>
      <Button label={saveLabel ?? t('common.save')} onPress={editor.submit} />
    </>
  );
  return <Screen {...screenProps} footer={footer} />;
}
