import { useStore } from 'zustand';
import { formatReport } from '../../api/export/formatReport';
import type { AnalysisStore } from '../../api/stores/analysisStore';
import { FavouriteButton } from '../../components/FavouriteButton';
import { IconButton } from '../../components/IconButton';
import { useShareText } from '../hooks/useShareText';

export function ResultActions({ store }: { store: AnalysisStore }) {
  const { analysis, isInHistory, updateAnalysis } = useStore(store);
  const { isFavourite } = analysis;
  const shareText = useShareText();
  return (
    <>
      {isInHistory && (
        <FavouriteButton
          isFavourite={isFavourite}
          onPress={() => updateAnalysis({ isFavourite: !isFavourite })}
        />
      )}
      {analysis.status !== 'pending' && (
        <IconButton
          icon="file-send-outline"
          label="Share report"
          onPress={() => shareText(formatReport(analysis))}
        />
      )}
    </>
  );
}
