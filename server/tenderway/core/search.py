from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true


def match_words(query: str, *columns: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """Matches rows in which each word of `query` occurs in one of `columns`, ignoring case."""
    searched_text = func.concat_ws(" ", *columns)
    return and_(true(), *(searched_text.icontains(word, autoescape=True) for word in query.split()))
