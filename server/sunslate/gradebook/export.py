from flask import Response
from flask_babel import gettext

from sunslate.csv_export import Cell, build_csv_response
from sunslate.gradebook.schemas import CellState, Gradebook, GradebookCell


def export_gradebook(gradebook: Gradebook) -> Response:
    titles = [f"{column.title} (%)" for column in gradebook.columns]
    rows: list[list[Cell]] = [[gettext("Student"), *titles, gettext("Average") + " (%)"]]
    rows += [
        [row.student.display_name, *map(format_cell, row.cells), row.average_percent]
        for row in gradebook.rows
    ]
    title = gettext("Gradebook %(class_name)s", class_name=gradebook.school_class.name)
    return build_csv_response(f"{title}.csv", rows)


def format_cell(cell: GradebookCell) -> Cell:
    """Return a number only for a result that counts, so a spreadsheet's average equals ours."""
    if cell.result_percent is not None:
        return cell.result_percent
    match cell.state:
        case CellState.MISSING:
            return gettext("Missing")
        case CellState.IN_PROGRESS:
            return gettext("In progress")
        case CellState.SUBMITTED:
            return gettext("To grade")
        case CellState.GRADED:
            return gettext("Not released: %(percent)s", percent=cell.percent)
        case _:
            return None
