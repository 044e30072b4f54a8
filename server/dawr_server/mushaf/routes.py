from flask import make_response, request
from werkzeug import Response

from dawr_server.api import create_blueprint
from dawr_server.mushaf.schemas import MushafPage, PagePath
from dawr_server.mushaf.service import build_page

blueprint = create_blueprint("mushaf")


@blueprint.get("/pages/<int:page>", responses={200: MushafPage, 304: None})
def get_page(path: PagePath) -> Response:
    """Return a page's verses and printed lines."""
    response = make_response(build_page(path.page))
    response.cache_control.no_cache = True
    response.add_etag()
    return response.make_conditional(request)
