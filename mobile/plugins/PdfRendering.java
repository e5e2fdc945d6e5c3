// In AndroidPdfViewer's own package, because its rendering handler is visible only there.
package com.github.barteksc.pdfviewer;

import java.util.concurrent.Semaphore;

public final class PdfRendering {
    /** Drops the tiles that wait, and returns once the one being drawn is done. Call it on the main thread. */
    public static void finish(PDFView view) {
        RenderingHandler handler = view.renderingHandler;
        if (handler == null) return;
        handler.stop();
        handler.removeMessages(RenderingHandler.MSG_RENDER_TASK);
        // The rendering thread takes its messages in order, and never waits for the main thread.
        Semaphore idle = new Semaphore(0);
        if (handler.post(idle::release)) idle.acquireUninterruptibly();
    }
}
