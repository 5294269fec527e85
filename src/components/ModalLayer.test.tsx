import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { OpenModalsProvider } from '../contexts/OpenModalsProvider';
import { ModalLayer } from './ModalLayer';

function SheetAndNotice(props: { isSheetVisible: boolean; isNoticeVisible: boolean }) {
  return (
    <OpenModalsProvider>
      <ModalLayer isVisible={props.isSheetVisible} position="bottom" onClose={jest.fn()}>
        <Text>Sheet</Text>
      </ModalLayer>
      <ModalLayer
        isVisible={props.isNoticeVisible}
        waitsForOtherModals
        position="center"
        onClose={jest.fn()}
      >
        <Text>Notice</Text>
      </ModalLayer>
    </OpenModalsProvider>
  );
}

async function requestNoticeOverSheet() {
  await renderAsync(<SheetAndNotice isSheetVisible isNoticeVisible={false} />);
  await screen.rerenderAsync(<SheetAndNotice isSheetVisible isNoticeVisible />);
}

describe('ModalLayer with waitsForOtherModals', () => {
  it('stays hidden while another modal is open', async () => {
    await requestNoticeOverSheet();
    expect(screen.queryByText('Notice')).not.toBeOnTheScreen();
  });

  it('opens once the other modal has gone', async () => {
    await requestNoticeOverSheet();
    await screen.rerenderAsync(<SheetAndNotice isSheetVisible={false} isNoticeVisible />);
    expect(await screen.findByText('Notice')).toBeOnTheScreen();
    expect(screen.queryByText('Sheet')).not.toBeOnTheScreen();
  });
});
