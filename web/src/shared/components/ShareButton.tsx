import {
  mdiAlphaXBox,
  mdiCheck,
  mdiContentCopy,
  mdiEmailOutline,
  mdiFacebook,
  mdiLinkedin,
  mdiShareVariantOutline,
  mdiWhatsapp,
} from '@mdi/js';
import { useState } from 'preact/hooks';
import { tCommon } from '../localization';
import { Button, IconButton } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './Fields';
import { Icon } from './Icon';
import { SegmentedControl } from './SegmentedControl';
import './ShareButton.css';

export interface ShareTarget {
  /** Names the target when there are several, such as "This slide". */
  label: string;
  title: string;
  url: string;
  onShared?: () => void;
}

function listSocialLinks(target: ShareTarget) {
  const url = encodeURIComponent(target.url);
  const title = encodeURIComponent(target.title);
  return [
    {
      name: 'LinkedIn',
      iconPath: mdiLinkedin,
      href: `https://www.linkedin.com/sharing/share-offsite/?url=${url}`,
    },
    {
      name: 'X',
      iconPath: mdiAlphaXBox,
      href: `https://x.com/intent/post?url=${url}&text=${title}`,
    },
    {
      name: 'Facebook',
      iconPath: mdiFacebook,
      href: `https://www.facebook.com/sharer/sharer.php?u=${url}`,
    },
    { name: 'WhatsApp', iconPath: mdiWhatsapp, href: `https://wa.me/?text=${title}%20${url}` },
    {
      name: tCommon('share.email'),
      iconPath: mdiEmailOutline,
      href: `mailto:?subject=${title}&body=${url}`,
    },
  ];
}

function hasSystemShareSheet(): boolean {
  return 'share' in navigator && matchMedia('(pointer: coarse)').matches;
}

function ShareActions({ target }: { target: ShareTarget }) {
  const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle');

  async function copyLink() {
    try {
      await navigator.clipboard.writeText(target.url);
      setStatus('copied');
      target.onShared?.();
    } catch {
      setStatus('failed');
    }
  }

  async function openSystemShareSheet() {
    try {
      await navigator.share({ title: target.title, url: target.url });
      target.onShared?.();
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) setStatus('failed');
    }
  }

  return (
    <>
      <input
        class="field__control"
        readOnly
        aria-label={tCommon('share.link')}
        value={target.url}
        onFocus={(event) => event.currentTarget.select()}
      />
      <FieldError message={status === 'failed' ? tCommon('share.failed') : undefined} />
      <Button
        variant={hasSystemShareSheet() ? 'secondary' : 'primary'}
        iconPath={status === 'copied' ? mdiCheck : mdiContentCopy}
        onClick={copyLink}
      >
        <span aria-live="polite">
          {tCommon(status === 'copied' ? 'share.copied' : 'share.copy')}
        </span>
      </Button>
      {hasSystemShareSheet() ? (
        <Button iconPath={mdiShareVariantOutline} onClick={openSystemShareSheet}>
          {tCommon('share.system')}
        </Button>
      ) : (
        <div class="social-links">
          {listSocialLinks(target).map(({ name, iconPath, href }) => (
            <a key={name} href={href} target="_blank" rel="noreferrer" onClick={target.onShared}>
              <Icon path={iconPath} />
              {name}
            </a>
          ))}
        </div>
      )}
    </>
  );
}

function ShareDialog({ targets, onClose }: { targets: ShareTarget[]; onClose: () => void }) {
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const target = targets.find(({ label }) => label === selectedLabel) ?? targets[0];
  if (!target) return null;
  return (
    <Dialog title={tCommon('share.title')} onClose={onClose}>
      {targets.length > 1 && (
        <SegmentedControl
          label={tCommon('share.target')}
          options={targets.map(({ label }) => ({ value: label, label }))}
          value={target.label}
          onChange={setSelectedLabel}
        />
      )}
      <ShareActions key={target.url} target={target} />
    </Dialog>
  );
}

interface ShareButtonProps {
  targets: ShareTarget[];
  appearance?: 'icon' | 'button';
  onOpen?: () => void;
}

/** Offers the system share sheet on phones, and copying and social links elsewhere. */
export function ShareButton({ targets, appearance = 'icon', onOpen }: ShareButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = tCommon('share.title');
  const openDialog = () => {
    onOpen?.();
    setIsOpen(true);
  };
  return (
    <>
      {appearance === 'icon' ? (
        <IconButton label={label} iconPath={mdiShareVariantOutline} onClick={openDialog} />
      ) : (
        <Button variant="secondary" iconPath={mdiShareVariantOutline} onClick={openDialog}>
          {label}
        </Button>
      )}
      {isOpen && <ShareDialog targets={targets} onClose={() => setIsOpen(false)} />}
    </>
  );
}
