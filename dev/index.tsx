// A phone has a real camera and a real position, so its dev entry is the release entry.
import '../index';
