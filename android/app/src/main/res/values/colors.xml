<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#0B6BD3</color>
    <color name="ic_launcher_background">#0B6BD3</color>
</resources>
