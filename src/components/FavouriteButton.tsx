import { IconButton } from './IconButton';

type Props = { isFavourite: boolean; onPress(): void };

export function FavouriteButton({ isFavourite, onPress }: Props) {
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      isHighlighted={isFavourite}
      onPress={onPress}
    />
  );
}
