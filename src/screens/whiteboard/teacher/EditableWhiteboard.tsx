import FilePlus from 'lucide-react-native/icons/file-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/IconButton';
import type { PageSelectorProps } from '../../../components/PageThumbnail';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { MAX_PAGE_COUNT } from '../../../services/whiteboard/operations';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { PageNavigator } from '../PageNavigator';
import { PageStrip } from '../PageStrip';
import { TeacherPollCard } from '../polls/TeacherPollCard';
import { WhiteboardFrame } from '../WhiteboardFrame';
import { EndSessionButton } from './EndSessionButton';
import { ImageSheet } from './ImageSheet';
import { SessionActions } from './SessionActions';
import { type SessionSheetName, SessionSheets } from './SessionSheets';
import { Toolbar } from './Toolbar';
import { ToolOptionsBar } from './ToolOptionsBar';
import {
  DEFAULT_TOOL_SETTINGS,
  type Tool,
  type ToolSettingsProps,
} from './toolSettings';
import { WriterCanvas } from './WriterCanvas';

interface EditableWhiteboardProps {
  writer: WhiteboardWriter;
  onEnd: () => void;
}

export function EditableWhiteboard({
  writer,
  onEnd,
}: EditableWhiteboardProps): ReactElement {
  const { t } = useTranslation();
  const { pages, currentPage } = useStore(
    writer.store,
    state => state.whiteboard,
  );
  const openPoll = useStore(writer.store, state => state.openPoll);
  const [settings, setSettings] = useState(DEFAULT_TOOL_SETTINGS);
  const optionsBar = useDisclosure();
  const imageSheet = useDisclosure();
  const [openSheetName, setOpenSheetName] = useState<SessionSheetName>();
  const hasImage = Boolean(pages[currentPage]?.image);

  if (settings.tool === 'image' && !hasImage) {
    setSettings({ ...settings, tool: 'pen' });
  }

  const settingsProps: ToolSettingsProps = {
    settings,
    onChangeSettings: changes =>
      setSettings(current => ({ ...current, ...changes })),
  };
  const pageSelection: PageSelectorProps = {
    pages,
    pageIndex: currentPage,
    onSelectPage: pageIndex =>
      writer.submitEdit({ type: 'page:change', pageIndex }),
  };

  function selectTool(tool: Tool): void {
    if (tool === 'image' && (settings.tool === 'image' || !hasImage)) {
      imageSheet.open();
      return;
    }
    settingsProps.onChangeSettings({ tool });
    const showsOptions =
      tool === settings.tool ? !optionsBar.isOpen : tool === 'shape';
    if (showsOptions) {
      optionsBar.open();
    } else {
      optionsBar.close();
    }
  }

  function finishImageInsertion(): void {
    imageSheet.close();
    settingsProps.onChangeSettings({ tool: 'image' });
  }

  return (
    <WhiteboardFrame
      connection={writer}
      reconnectingMessage={t('whiteboard.reconnectingWriter')}
      actions={
        <SessionActions writer={writer} onOpenSheet={setOpenSheetName} />
      }
      mainAction={<EndSessionButton onPress={onEnd} />}
      tools={
        <Toolbar
          {...settingsProps}
          writer={writer}
          optionsBar={optionsBar}
          onSelectTool={selectTool}
        />
      }
      pageControls={
        <PageNavigator {...pageSelection}>
          <IconButton
            variant="plain"
            icon={FilePlus}
            label={t('whiteboard.pages.add')}
            isDisabled={pages.length >= MAX_PAGE_COUNT}
            onPress={() =>
              writer.submitEdit({ type: 'page:add', pageIndex: pages.length })
            }
          />
        </PageNavigator>
      }
      poll={
        openPoll && (
          <TeacherPollCard
            key={openPoll.id}
            connection={writer}
            poll={openPoll}
          />
        )
      }
      toolOptions={optionsBar.isOpen && <ToolOptionsBar {...settingsProps} />}
      thumbnails={<PageStrip {...pageSelection} />}
    >
      <WriterCanvas
        key={currentPage}
        {...settingsProps}
        writer={writer}
        onPointerDown={optionsBar.close}
      />
      <SessionSheets
        writer={writer}
        openSheetName={openSheetName}
        onClose={() => setOpenSheetName(undefined)}
      />
      {imageSheet.isOpen && (
        <ImageSheet
          editor={writer.editor}
          onInserted={finishImageInsertion}
          onClose={imageSheet.close}
        />
      )}
    </WhiteboardFrame>
  );
}
