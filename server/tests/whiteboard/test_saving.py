from sunslate.media.models import MediaKind
from sunslate.whiteboard.tasks import enqueue_live_session_tasks
from tests.support.factories import create_media_file
from tests.support.whiteboard import IMAGE_FRAME, build_addition, build_image_change


def save_whiteboard(writer, *operations):
    for sequence, operation in enumerate(operations, start=1):
        assert writer.send_operation({**operation, "sequence": sequence}) == {}
    enqueue_live_session_tasks()
    return writer.load_whiteboard()


def build_removal(stroke_id):
    return {"type": "stroke:remove", "pageIndex": 0, "strokeIds": [stroke_id]}


def list_stroke_ids(page):
    return [stroke["id"] for stroke in page["strokes"]]


def test_save_announces_its_sequence_number(writer):
    save_whiteboard(writer, build_addition(1), build_addition(2))

    assert writer.socket.wait_for_event("page:save")["sequence"] == 2


def test_removed_stroke_is_not_saved(writer):
    whiteboard = save_whiteboard(
        writer, build_addition(1), build_addition(2), build_removal("stroke-1")
    )

    assert list_stroke_ids(whiteboard["pages"][0]) == ["stroke-2"]


def test_restored_stroke_returns_to_its_index(writer):
    first, second = build_addition(1), build_addition(2)

    whiteboard = save_whiteboard(writer, first, second, build_removal("stroke-1"), first)

    assert list_stroke_ids(whiteboard["pages"][0]) == ["stroke-1", "stroke-2"]


def test_added_page_becomes_current_and_has_its_own_strokes(writer):
    whiteboard = save_whiteboard(writer, {"type": "page:add", "pageIndex": 1}, build_addition(2, 1))

    assert whiteboard["session"]["currentPage"] == 1
    assert [list_stroke_ids(page) for page in whiteboard["pages"]] == [[], ["stroke-2"]]


def test_scroll_lock_is_saved(writer):
    assert not save_whiteboard(writer, {"type": "lock:scroll", "isLocked": False})["isScrollLocked"]


def test_image_is_saved_with_its_frame(writer, teacher):
    image = create_media_file(teacher, kind=MediaKind.IMAGE)

    [page] = save_whiteboard(writer, build_image_change(image))["pages"]

    assert (page["imageUrl"], page["imageFrame"]) == (image.url, IMAGE_FRAME)


def test_text_with_a_nul_character_does_not_block_the_save(writer):
    whiteboard = save_whiteboard(writer, build_addition(1, tool="text", text="a\0b", pressures=[]))

    assert whiteboard["sequence"] == 1
