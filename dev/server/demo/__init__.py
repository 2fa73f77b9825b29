"""Demo data: a group of three schools, dated relative to the day on which it is loaded."""

from random import Random

from sqlalchemy import select, text

from dev.server.demo.accounts import add_account_variants
from dev.server.demo.assessments import create_assessments
from dev.server.demo.history import create_history
from dev.server.demo.lessons import create_lessons
from dev.server.demo.roster import extend_roster
from dev.server.demo.schools import create_school_group
from dev.server.demo.sharing import share_plans
from dev.server.demo.whiteboards import create_whiteboard_session
from sunslate.analytics.rollups import rebuild_rollups
from sunslate.auth.models import User
from sunslate.extensions import db


def load_demo_data_once() -> None:
    if db.session.scalar(select(User.id).limit(1)):
        return
    random = Random(1)
    demo_classes = create_school_group(random)
    add_account_variants(demo_classes)
    create_lessons(random, demo_classes)
    create_assessments(random, demo_classes)
    share_plans(demo_classes)
    extend_roster(demo_classes[0])
    create_whiteboard_session(random, demo_classes[0])
    create_history(random, demo_classes)
    rebuild_rollups()
    # Without statistics for the loaded rows, PostgreSQL picks slow join orders.
    db.session.execute(text("ANALYZE"))
    db.session.commit()
