import { isFinal } from '@teamgoals/sync';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { messageOf } from '@/data/messageOf';
import { useTeam } from '@/data/team';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { ElementList } from '@/ui/ElementList';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stat } from '@/ui/Stat';
import { ItemsScreen } from '../items/ItemsScreen';
import { TeamScreen } from '../shell/TeamScreen';
import { useNavigate } from '../shell/useNavigate';
import { weekLabel, windowLabel } from './reportLabels';
import { goalRows, unalignedRows } from './reportRows';
import { useReport, type WholeReport } from './useReport';

export function ReportScreen() {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const { today } = useTeam();
  const back = useNavigate().upTo('Reports', 'reports');
  const { data: report, error, refetch } = useReport(reportId);

  if (!report) {
    const isMissing = report === null || isFinal(error);

    return (
      <TeamScreen title="Report">
        <ScreenHeader back={back} />
        {isMissing && <EmptyState icon="file-text" tone="muted" text="The team has no such report." />}
        {!isMissing &&
          (error ? <ErrorState message={messageOf(error)} onRetry={refetch} /> : <LoadingState />)}
      </TeamScreen>
    );
  }

  const title = weekLabel(report.weekStart, today);
  const { goals, unaligned } = report.body;

  return (
    <ItemsScreen title={title}>
      <ElementList
        header={
          <>
            <ScreenHeader
              back={back}
              title={title}
              subtitle={windowLabel(report, today)}
              actions={report.partial && <Pill label="Week so far" tone="accent" />}
            />
            <Summary report={report} />
            {goals.length > 0 && <SectionHeader title="Goals" />}
          </>
        }
        elements={[...goals.flatMap(goalRows), ...unalignedRows(unaligned)]}
      />
    </ItemsScreen>
  );
}

function Summary({ report }: { report: WholeReport }) {
  const { doneCount, overdueCount, createdCount, checkInCount } = report;

  return (
    <>
      {report.noActivity && <Banner inset tone="muted" text="No activity" style={styles.banner} />}
      <Card inset style={report.body.goals.length === 0 && styles.banner}>
        <Row wrap>
          <Stat value={doneCount} label="done" />
          <Stat value={overdueCount} label="overdue" tone={overdueCount > 0 ? 'bad' : undefined} />
          <Stat value={createdCount} label="added" />
          <Stat value={checkInCount} label={checkInCount === 1 ? 'check-in' : 'check-ins'} />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: 10 } });
