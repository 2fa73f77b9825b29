"""A term of past lessons, results and teacher activity, for the reports."""

from random import Random

from dev.server.demo.history.lessons import assign_past_lessons
from dev.server.demo.history.student_work import StudentWorkGenerator
from dev.server.demo.history.usage import create_usage_events
from dev.server.demo.schools import DemoClass, group_by_teacher


def create_history(random: Random, demo_classes: list[DemoClass]) -> None:
    work = StudentWorkGenerator(random)
    for taught in group_by_teacher(demo_classes).values():
        assigned_lessons = assign_past_lessons(taught)
        for demo_class, assignment in assigned_lessons:
            work.add_assignment(demo_class, assignment)
        create_usage_events(random, taught, assigned_lessons, work.result_counts)
    work.insert_rows()
