import './offline';
import './push-handlers';
