"""The mail for each kind of notification, in the current locale."""

from flask_babel import gettext, lazy_gettext

from sunslate.mail.service import MailContent
from sunslate.notifications.models import NotificationKind

SUBJECT_PREFIX_BY_KIND = {
    NotificationKind.PLAN_SHARED: lazy_gettext("Plan shared with you"),
    NotificationKind.WORK_ASSIGNED: lazy_gettext("New lesson"),
    NotificationKind.ASSIGNMENT_REMINDER: lazy_gettext("Homework reminder"),
    NotificationKind.RESULT_RELEASED: lazy_gettext("Your result is ready"),
    NotificationKind.RESULT_CHANGED: lazy_gettext("Your result has changed"),
    NotificationKind.LIVE_SESSION: lazy_gettext("Live class started"),
}


def build_mail_content(kind: NotificationKind, subject_title: str, source_name: str) -> MailContent:
    return MailContent(
        subject=f"{SUBJECT_PREFIX_BY_KIND[kind]}: {subject_title}",
        paragraphs=[gettext("From %(source)s. Open Sunslate to see it.", source=source_name)],
        footnote=gettext("You can turn these e-mails off in Sunslate's Settings."),
    )
