import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeTile } from '../../components/GradeTile';
import { Row } from '../../components/Row';
import { GRADE_CODES } from '../../domain/labels';
import { useLocal } from '../../hooks/useLocal';
import { readLabels } from '../../services/customers/labels';
import { useScreens } from '../navigation';
import { LabelListPage } from './LabelListPage';

export function GradeListScreen(): ReactNode {
  const { t } = useTranslation('labels');
  const screens = useScreens();
  const labels = useLocal(readLabels);
  const grades = labels && [...labels.grades.values()];
  return (
    <LabelListPage
      collection="grades"
      labels={grades}
      isFull={grades?.length === GRADE_CODES.length}
      onAdd={() => screens.navigate('GradeForm')}
      renderRow={(grade, customerCountText) => (
        <Row
          leading={<GradeTile grade={grade} />}
          title={
            grade.visitIntervalDays
              ? t('grades.every', { count: grade.visitIntervalDays })
              : t('grades.noInterval')
          }
          body={customerCountText}
          onPress={() => screens.navigate('GradeForm', { gradeId: grade.id })}
        />
      )}
    />
  );
}
