"""The reports' tables as CSV rows, header first. A missing figure is an empty cell."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from flask_babel import gettext

from sunslate.analytics import class_report, risk
from sunslate.analytics.dashboard import build_comparison, list_subject_totals
from sunslate.analytics.parameters import TeacherQuery
from sunslate.analytics.questions import list_result_accuracy
from sunslate.analytics.schemas import RiskReason
from sunslate.analytics.scope import ReportScope
from sunslate.analytics.student_report import list_assignment_rows
from sunslate.analytics.teacher_usage import list_teacher_usage
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class
from sunslate.csv_export import Cell
from sunslate.schools.models import Membership

Rows = Iterator[Sequence[Cell]]


def add_percent_unit(header: str) -> str:
    return f"{header} (%)"


def generate_comparison_rows(scope: ReportScope) -> Rows:
    class_headers = [gettext("Class"), gettext("Term"), gettext("Teacher")]
    yield [
        *(class_headers if scope.is_single_school else [gettext("School")]),
        gettext("Students"),
        add_percent_unit(gettext("Average score")),
        add_percent_unit(gettext("Completion")),
        gettext("At risk"),
    ]
    at_risk_counts = risk.build_at_risk_counts(scope).counts_by_id
    for row in build_comparison(scope, list_subject_totals(scope)).rows:
        teacher_names = ", ".join(teacher.display_name for teacher in row.teachers)
        yield [
            row.name,
            *([row.school_class.term, teacher_names] if row.school_class else []),
            row.student_count,
            row.performance.average_percent,
            row.performance.completion_percent,
            at_risk_counts.get(row.id),
        ]


def generate_teacher_rows(scope: ReportScope, query: TeacherQuery) -> Rows:
    yield [
        gettext("Teacher"),
        gettext("School"),
        gettext("Plans created"),
        gettext("Sessions run"),
        gettext("Quizzes graded"),
        gettext("Active days"),
        gettext("Last active"),
    ]
    for teacher in list_teacher_usage(scope, query):
        yield [
            teacher.name,
            teacher.school_name,
            teacher.plans_created,
            teacher.sessions_run,
            teacher.assessments_graded,
            teacher.active_days,
            teacher.last_active_date.isoformat() if teacher.last_active_date else None,
        ]


def generate_student_rows(school_class: Class, scope: ReportScope) -> Rows:
    yield [
        gettext("Student"),
        add_percent_unit(gettext("Average score")),
        add_percent_unit(gettext("Completion")),
        gettext("Missed quizzes"),
        gettext("At risk"),
    ]
    reason_texts = {
        RiskReason.LOW_AVERAGE: gettext("Low average"),
        RiskReason.LOW_COMPLETION: gettext("Low completion"),
    }
    for standing in class_report.list_class_standings(school_class, scope):
        yield [
            standing.student.display_name,
            standing.performance.average_percent,
            standing.performance.completion_percent,
            standing.missed_assessment_count,
            ", ".join(reason_texts[reason] for reason in standing.risk_reasons),
        ]


def generate_assessment_rows(scope: ReportScope) -> Rows:
    yield [
        gettext("Quiz"),
        gettext("Start date"),
        gettext("Results"),
        add_percent_unit(gettext("Average score")),
    ]
    for item in class_report.list_assessment_averages(scope):
        yield [item.title, item.start_date.isoformat(), item.result_count, item.average_percent]


def generate_question_rows(assignment: Assignment, assessment_id: UUID) -> Rows:
    yield [
        gettext("Number"),
        gettext("Question"),
        add_percent_unit(gettext("Accuracy")),
        gettext("Commonest wrong answer"),
        gettext("Students who gave it"),
    ]
    for question in list_result_accuracy(assignment, assessment_id):
        answer = question.commonest_wrong_answer
        yield [
            question.number,
            question.prompt,
            question.accuracy_percent,
            answer.text if answer else None,
            answer.student_count if answer else None,
        ]


def generate_assignment_rows(student: Membership, scope: ReportScope) -> Rows:
    """Yield a row per result, and one for each assignment that has no result."""
    yield [
        gettext("Lesson"),
        gettext("Class"),
        gettext("Start date"),
        add_percent_unit(gettext("Completion")),
        gettext("Quiz"),
        add_percent_unit(gettext("Score")),
        add_percent_unit(gettext("Class average")),
    ]
    for row in list_assignment_rows(student, scope):
        cells: list[Cell] = [
            row.assignment.title,
            row.school_class.name,
            row.assignment.start_date.isoformat(),
            row.performance.completion_percent,
        ]
        if not row.results:
            yield [*cells, None, None, None]
        for result in row.results:
            yield [*cells, result.title, result.percent, result.class_average_percent]
