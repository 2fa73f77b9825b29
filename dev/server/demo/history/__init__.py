"""A term of past lessons, results and teacher activity, for the reports."""

from random import Random

from dev.server.demo.history.lessons import assign_past_lessons
from dev.server.demo.history.student_work import StudentWorkGenerator
from dev.server.demo.history.usage import create_usage_events
from dev.server.demo.schools import DemoClass


def create_history(random: Random, demo_classes: list[DemoClass]) -> None:
    work = StudentWorkGenerator(random)
    for teacher in dict.fromkeys(demo_class.teacher for demo_class in demo_classes):
        taught = [demo_class for demo_class in demo_classes if demo_class.teacher is teacher]
        assigned_lessons = assign_past_lessons(taught)
        for demo_class, assignment in assigned_lessons:
            work.add_assignment(demo_class, assignment)
        create_usage_events(random, taught, assigned_lessons, work.result_counts)
    work.insert_rows()
