import { useStore } from 'zustand';
import type { AnalysisStore } from '../../api/stores/analysisStore';
import { FavouriteButton } from '../../components/FavouriteButton';

export function FavouriteAction({ store }: { store: AnalysisStore }) {
  const { analysis, isInHistory, updateAnalysis } = useStore(store);
  if (!isInHistory) {
    return null;
  }
  return (
    <FavouriteButton
      isFavourite={analysis.isFavourite}
      onPress={() => updateAnalysis({ isFavourite: !analysis.isFavourite })}
    />
  );
}
