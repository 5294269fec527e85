import { getSlideImageUrl, THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import { Icon } from '../../shared/components/Icon';
import { useEnvironment } from '../../shared/renderPage';

interface ThumbnailProps {
  imagePath: string | null;
  /** Shown when there is no image. */
  iconPath: string;
}

export function Thumbnail({ imagePath, iconPath }: ThumbnailProps) {
  const { mediaUrl } = useEnvironment();
  return (
    <span class="thumbnail">
      {imagePath === null ? (
        <Icon path={iconPath} size={26} />
      ) : (
        <img src={getSlideImageUrl(mediaUrl, imagePath, THUMBNAIL_WIDTH)} alt="" loading="lazy" />
      )}
    </span>
  );
}
